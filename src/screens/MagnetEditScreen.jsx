import { useEffect, useState } from "react";
import { Screen } from "@/components/common/Screen";
import { MagnetEditStep } from "@/components/magnet/MagnetEditStep";
import { MissingMagnet } from "@/components/magnet/MissingMagnet";
import { useCollectionStore } from "@/stores/collectionStore";

/**
 * Steps through `magnetIds`. Only a capture passes `takenOn`: the photo's date, or null.
 * `initialField` is the field to start in: "place", "date", "price" or "story".
 */
export function MagnetEditScreen({ navigation, route }) {
  const { magnetIds, takenOn, initialField } = route.params;
  const magnets = useCollectionStore((collection) => collection.magnets);
  const [magnetId, setMagnetId] = useState(magnetIds[0]);
  const [isFinished, setIsFinished] = useState(false);
  const batch = magnetIds.map((id) => magnets.get(id)).filter(Boolean);
  const index = batch.findIndex(({ id }) => id === magnetId);

  // Leaving waits for the render that turns the discard guard off.
  useEffect(() => {
    if (isFinished && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <Screen color="surface">
      {index === -1 ? (
        <MissingMagnet />
      ) : (
        <MagnetEditStep
          key={magnetId}
          batch={batch}
          index={index}
          takenOn={takenOn}
          initialField={initialField}
          isFinished={isFinished}
          onSelect={setMagnetId}
          onFinish={() => setIsFinished(true)}
        />
      )}
    </Screen>
  );
}
