import { useState } from "react";

import Button from "../../components/controls/Button";
import FormTextField from "../../components/forms/FormTextField";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import Section from "../../components/layout/Section";
import ScoreFields from "../../components/scores/ScoreFields";
import WalkthroughCamera from "../../components/visitEditor/WalkthroughCamera";
import { MAX_NOTE_LENGTH } from "../../constants/visits";
import { usePhotoImporter } from "../../hooks/visits/usePhotoImporter";
import { useVisitForm } from "../../hooks/visits/useVisitForm";
import { formatStreetLine } from "../../utils/addresses";
import { showToast } from "../../utils/toast";

import DetailsSection from "./DetailsSection";
import OverallScoreButton from "./OverallScoreButton";
import PhotoSection from "./PhotoSection";
import VisitEditorHeader from "./VisitEditorHeader";

const VisitEditorScreen = ({ navigation, route }) => {
  const form = useVisitForm({
    ...route.params,
    onSaved: (visitId) => {
      showToast("Saved");
      navigation.popTo("VisitDetail", { visitId });
    },
  });
  const importer = usePhotoImporter(form);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const handleWalkthroughStart = async () => {
    await form.saveDraft();
    setIsCameraOpen(true);
  };

  if (isCameraOpen) {
    return (
      <WalkthroughCamera
        title={formatStreetLine(form.getValues("property"))}
        importer={importer}
        onClose={() => setIsCameraOpen(false)}
      />
    );
  }
  return (
    <Screen
      header={<VisitEditorHeader form={form} />}
      offlineMessage="Offline. Save now, and it will sync later."
      actions={
        <>
          <OverallScoreButton form={form} />
          <Button
            label="Save visit"
            isLoading={form.isSubmitting || importer.importingCount > 0}
            className="grow basis-32"
            onPress={form.submit}
          />
        </>
      }
    >
      <ScrollContent className="gap-4 px-gutter">
        <DetailsSection form={form} />
        <PhotoSection
          form={form}
          importer={importer}
          onWalkthroughStart={handleWalkthroughStart}
        />
        <Section title="Scores">
          <ScoreFields control={form.control} />
        </Section>
        <Section title="Notes">
          <FormTextField
            control={form.control}
            name="note"
            label="Notes"
            isLabelHidden
            multiline
            placeholder="What did you love? What worried you? What do you want to ask?"
            characterLimit={MAX_NOTE_LENGTH}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
};

export default VisitEditorScreen;
