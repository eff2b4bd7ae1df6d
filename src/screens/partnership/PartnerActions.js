import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Button from "../../components/controls/Button";
import EndPartnershipModal from "../../modals/partnership/EndPartnershipModal";

/** The action bar of a buyer who has a partner. */
const PartnerActions = ({ partner }) => {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Unlink"
        variant="secondary"
        className="grow basis-32"
        onPress={() => setIsConfirming(true)}
      />
      <Button
        label="See Ours"
        className="grow basis-32"
        onPress={() => navigation.popTo("CombinedRanking")}
      />
      {isConfirming ? (
        <EndPartnershipModal
          partner={partner}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
};

export default PartnerActions;
