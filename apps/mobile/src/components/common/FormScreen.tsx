import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "@shotstone/i18n";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CloseScreenButton } from "./CloseScreenButton";
import { DiscardChangesDialog } from "./DiscardChangesDialog";
import { HeaderButton } from "./HeaderButton";
import { StackHeader } from "./StackHeader";
import { useExclusiveAction } from "./useExclusiveAction";

/** Leaves room above the keyboard for the focused field's error or suggestions. */
const KEYBOARD_BOTTOM_OFFSET = 88;

type FormScreenProps<Input extends FieldValues, Output> = {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Saves valid values. If it rejects, the form stays open with its values. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** Leaves the screen after a save. Defaults to going back. */
  onSaved?: () => void;
  children: ReactNode;
};

export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  onSubmit,
  onSaved,
  children,
}: FormScreenProps<Input, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) => {
    // A running save cannot be discarded, and it leaves the screen when it succeeds.
    if (!isSubmitting) setBlockedAction(data.action);
  });

  // Leaving from an effect lets usePreventRemove release the screen first.
  const leaveScreen = useEffectEvent(onSaved ?? navigation.goBack);
  useEffect(() => {
    if (isSubmitSuccessful) leaveScreen();
  }, [isSubmitSuccessful]);

  const submitForm = useExclusiveAction<void>(() => {
    Keyboard.dismiss();
    return form.handleSubmit(onSubmit)();
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <View className="flex-1 bg-background">
      <StackHeader
        title={title}
        leading={<CloseScreenButton label={t("actions.cancel")} />}
        trailing={
          <HeaderButton
            isPrimary
            label={t("actions.save")}
            isDisabled={isSubmitting || isSubmitSuccessful}
            onPress={submitForm}
          />
        }
      />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View
          className="w-full max-w-2xl gap-3 self-center px-4 pt-2"
          style={{ paddingBottom: insets.bottom + 24 }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      <DiscardChangesDialog
        isVisible={blockedAction !== null}
        onKeepEditing={() => setBlockedAction(null)}
        onDiscard={discardChanges}
      />
    </View>
  );
}
