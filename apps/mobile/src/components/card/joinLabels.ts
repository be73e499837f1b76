/** Joins the labels that are present with a middle dot. Returns "" if there are none. */
export function joinLabels(labels: (string | null | undefined)[]): string {
  return labels.filter(Boolean).join(" · ");
}
