import { useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import OfflineBanner from "../../components/feedback/OfflineBanner";
import Screen from "../../components/layout/Screen";
import MapFilterChips from "../../components/map/MapFilterChips";
import MapSearchBar from "../../components/map/MapSearchBar";
import NearbyList from "../../components/map/NearbyList";
import SearchPanel from "../../components/map/SearchPanel";
import { useMapCamera } from "../../hooks/map/useMapCamera";
import { useMapContent } from "../../hooks/map/useMapContent";
import { usePropertyCreation } from "../../hooks/map/usePropertyCreation";

import MapFooter from "./MapFooter";
import PropertyMap from "./PropertyMap";

const ATTRIBUTION_MARGIN = 8;

const MapScreen = ({ navigation }) => {
  const insets = useSafeAreaInsets();
  const searchInputRef = useRef(null);
  const [searchText, setSearchText] = useState(null);
  const [filter, setFilter] = useState("all");
  // "map", "list", or "fallbackList" after the map has failed to load.
  const [viewMode, setViewMode] = useState("map");
  const [cardHeight, setCardHeight] = useState(0);
  const camera = useMapCamera();
  const content = useMapContent(camera.viewport, filter);
  const propertyCreation = usePropertyCreation(camera);

  const isSearching = searchText !== null;
  const hasMapFailed = viewMode === "fallbackList";
  const isListShown =
    hasMapFailed || (viewMode === "list" && propertyCreation.step === "idle");
  const isMapCovered = isSearching || isListShown;

  const closeSearch = () => {
    Keyboard.dismiss();
    setSearchText(null);
  };

  const openProperty = (property) => {
    content.markProperty(property);
    navigation.navigate("Property", { propertyId: property.id });
  };

  return (
    <Screen>
      {hasMapFailed ? null : (
        <PropertyMap
          camera={camera}
          content={content}
          propertyCreation={propertyCreation}
          isCovered={isMapCovered}
          bottomInset={cardHeight + ATTRIBUTION_MARGIN}
          onListRequest={() => setViewMode("list")}
          onFailure={() => setViewMode("fallbackList")}
        />
      )}
      {isMapCovered ? <View className="absolute inset-0 bg-surface" /> : null}
      <View pointerEvents="box-none" style={{ paddingTop: insets.top }}>
        <MapSearchBar
          ref={searchInputRef}
          searchText={searchText}
          isListShown={isListShown}
          onSearchTextChange={setSearchText}
          onSearchClose={closeSearch}
          onListToggle={() => setViewMode(isListShown ? "map" : "list")}
        />
      </View>
      {isSearching ? (
        <SearchPanel
          searchText={searchText}
          camera={camera}
          propertyCreation={propertyCreation}
          onPropertyOpen={openProperty}
          onClose={closeSearch}
        />
      ) : (
        <>
          <MapFilterChips value={filter} onChange={setFilter} />
          <OfflineBanner className="mx-4 mt-1.5 self-start border border-stroke" />
          {isListShown ? (
            <NearbyList
              origin={camera.origin}
              filter={filter}
              hasMapFailed={hasMapFailed}
              onAddPress={() => propertyCreation.startPositioning()}
            />
          ) : null}
          <MapFooter
            camera={camera}
            content={content}
            filter={filter}
            propertyCreation={propertyCreation}
            isListShown={isListShown}
            onSearchPress={() => searchInputRef.current.focus()}
            onPropertyOpen={openProperty}
            onCardHeightChange={setCardHeight}
          />
        </>
      )}
    </Screen>
  );
};

export default MapScreen;
