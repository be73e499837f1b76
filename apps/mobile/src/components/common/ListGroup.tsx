import { Children } from "react";
import { View, type ViewProps } from "react-native";

/** A card of rows with a divider between each pair. */
export function ListGroup({ children, ...viewProps }: Omit<ViewProps, "className">) {
  const rows = Children.toArray(children);

  return (
    <View {...viewProps} className="overflow-hidden rounded-card border border-border bg-surface">
      {Children.map(rows, (row, index) => (
        <View className={index > 0 ? "border-border border-t" : ""}>{row}</View>
      ))}
    </View>
  );
}
