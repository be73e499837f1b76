/** Joins the labels that are present with a middle dot. Returns "" if there are none. */
export function joinLabels(labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(" · ");
}
