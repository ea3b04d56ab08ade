export function NewPlaceButtons(_props: { asStart: boolean }) {
  return null;
}
