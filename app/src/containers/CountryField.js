import { FormField } from "~/components/FormField";
import { CountrySelect } from "./CountrySelect";

/** A FormField for a country code. */
export function CountryField(props) {
  return <FormField input={CountrySelect} {...props} />;
}
