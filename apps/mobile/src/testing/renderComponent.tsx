import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { UiProviders } from "../components/app/UiProviders";

/** Renders a component that needs the theme and translations, but no stored data or navigation. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: UiProviders });
}
