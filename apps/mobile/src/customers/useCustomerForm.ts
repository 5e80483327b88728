import { zodResolver } from "@hookform/resolvers/zod";
import { useQueryClient } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { hasErrorCode, unwrapData } from "../api";
import { createContactSchema } from "../delivery";
import { showToast } from "../design";
import { useErrorMessage } from "../i18n";
import type { CustomerUpdate } from "../protocol";
import { useApi, useOnlineMutation } from "../state";
import { createTextSchema } from "../text";
import { getCustomerQueryKey } from "./useCustomer";

const MAX_NAME_LENGTH = 130;

function createCustomerSchema(t: TFunction) {
  return createContactSchema(t).extend({
    name: createTextSchema(t, MAX_NAME_LENGTH, t("customers.nameRequired")),
  });
}

export type CustomerDetails = z.infer<ReturnType<typeof createCustomerSchema>>;

export function useCustomerForm(customerId: string, onSaved: () => void) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const form = useForm({ resolver: zodResolver(createCustomerSchema(t)) });
  const params = { path: { customer_id: customerId } };

  const update = useOnlineMutation({
    hasErrorToast: false,
    mutationFn: (body: CustomerUpdate) =>
      unwrapData(api.PATCH("/customers/{customer_id}", { body, params })),
    onError(error) {
      if (hasErrorCode(error, "invalid_phone")) {
        form.setError("phone", { message: getErrorMessage(error) });
      } else {
        showToast(getErrorMessage(error), "danger");
      }
    },
    onSuccess(customer) {
      queryClient.setQueryData(getCustomerQueryKey(customerId), customer);
      onSaved();
    },
  });

  // An unedited field can hold a suggestion. Saved, it would take precedence over later orders.
  const { dirtyFields } = form.formState;
  const submitForm = form.handleSubmit(({ address, name, phone }) =>
    update.mutate({
      address: dirtyFields.address ? address : undefined,
      name: dirtyFields.name ? name : undefined,
      phone: dirtyFields.phone ? phone : undefined,
    }),
  );
  return { form, isSaving: update.isPending, submitForm };
}
