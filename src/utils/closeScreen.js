// A screen stays pressable during its closing transition, where a second goBack would close the screen below it.
export function closeScreen(navigation) {
  if (navigation.isFocused()) navigation.goBack();
}
