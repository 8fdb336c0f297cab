/** Joins the details that are present into one line, such as `Léa Fontaine · 3 Apr 2027`. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
