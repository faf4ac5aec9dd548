import { useEffect, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { hideMessage } from "react-native-flash-message";
import { showErrorMessage } from "@/utils/messages";

// react-hook-form revalidates on change only after a submit, and a step is validated before that.
function useClearErrorOnChange(form) {
  useEffect(() => {
    function clearFieldError({ name }) {
      if (!name || !form.getFieldState(name).invalid) return;
      form.clearErrors(name);
      hideMessage();
    }
    return form.subscribe({ formState: { values: true }, callback: clearFieldError });
  }, [form]);
}

// Only a restored draft opens on a step that has text. Focusing that text scrolls it into view.
function useFocusRestoredText(form, steps) {
  useEffect(() => {
    const step = steps[form.getValues("stepIndex")];
    if (step?.inputType !== "text") return;
    const fieldName = step.fieldNames.findLast((name) => form.getValues(name) !== "");
    if (fieldName) form.setFocus(fieldName);
  }, [form, steps]);
}

// The position in an exercise. stepIndex is a form value, so a draft restores it; steps.length is the index of the summary.
export function useExerciseFlow({ form, isStored }, steps) {
  const { t } = useTranslation();
  const stepIndex = useController({ control: form.control, name: "stepIndex" }).field.value;
  // Once the user edits from the summary, completing a step returns there.
  const [isReviewing, setIsReviewing] = useState(isStored);
  useClearErrorOnChange(form);
  useFocusRestoredText(form, steps);

  // Replacing the default value does not make the form dirty, so changing step alone leaves no draft.
  function showStep(index) {
    form.resetField("stepIndex", { defaultValue: index });
  }

  function findErrorKey(step) {
    return step.fieldNames.map((name) => form.getFieldState(name).error?.message).find(Boolean);
  }

  async function completeStep() {
    const nextIndex = isReviewing ? steps.length : stepIndex + 1;
    // Going back skips validation, so every step is validated again before the summary.
    const validatedSteps = nextIndex === steps.length ? steps : [steps[stepIndex]];
    await form.trigger(validatedSteps.flatMap((step) => step.fieldNames));
    const invalidStep = validatedSteps.find(findErrorKey);
    if (invalidStep) showErrorMessage(t(findErrorKey(invalidStep)));
    showStep(invalidStep ? steps.indexOf(invalidStep) : nextIndex);
  }

  function editStep(step) {
    setIsReviewing(true);
    showStep(steps.indexOf(step));
  }

  return { stepIndex, isSummary: stepIndex === steps.length, isReviewing, completeStep, editStep, showPreviousStep: () => showStep(stepIndex - 1) };
}
