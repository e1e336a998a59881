import { zodResolver } from "@hookform/resolvers/zod";
import isEmpty from "lodash/isEmpty";
import { useMemo, useState } from "react";
import { useForm } from "react-hook-form";
import { useServices } from "@/contexts/ServicesContext";
import { createMagnetFormSchema, getBatchDetails, getChangedDetails } from "@/domain/formSchemas";
import { formatPriceInput } from "@/domain/price";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDeviceRegion } from "@/hooks/useDeviceRegion";
import { usePreferredCurrencies } from "./usePreferredCurrencies";

/** Edits `storedMagnet`, one of the batch `batchIds`. `saveMagnet(onSaved)` validates and stores. */
export function useMagnetForm(storedMagnet, batchIds) {
  const { magnets, settings } = useServices();
  const { locale } = useDeviceRegion();
  const [preferredCurrency = null] = usePreferredCurrencies();
  // The form keeps the values that it opened with, whatever sync delivers meanwhile.
  const [magnet] = useState(storedMagnet);
  const schema = useMemo(
    () => createMagnetFormSchema(locale, magnet.purchaseDate),
    [locale, magnet],
  );
  const { control, formState, handleSubmit, setFocus } = useForm({
    mode: "onTouched",
    resolver: zodResolver(schema),
    defaultValues: {
      name: magnet.name,
      place: magnet.place ?? "",
      purchaseDate: magnet.purchaseDate,
      price: formatPriceInput(magnet.price, locale),
      currency: magnet.currency ?? preferredCurrency,
      story: magnet.story,
      appliesToBatch: false,
    },
  });

  async function storeValues({ appliesToBatch, ...details }) {
    const changes = getChangedDetails(magnet, details);
    const batchChanges = appliesToBatch ? getBatchDetails(details) : {};
    if (!isEmpty(batchChanges)) {
      await magnets.updateMagnets(batchIds, batchChanges);
    }
    if (!isEmpty(changes)) {
      await magnets.updateMagnets([magnet.id], changes);
    }
    if (changes.currency) {
      await settings.updateSettings({ lastCurrency: changes.currency });
    }
  }

  const [saveMagnet, isSaving] = useAsyncAction((onSaved) =>
    handleSubmit((values) => storeValues(values).then(onSaved))(),
  );

  return { control, isDirty: formState.isDirty, isSaving, saveMagnet, setFocus };
}
