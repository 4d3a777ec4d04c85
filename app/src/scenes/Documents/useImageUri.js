import { useQuery } from "@tanstack/react-query";
import { toByteArray } from "base64-js";
import { useServices } from "~/hooks/useServices";
import { toDataUri } from "~/images/toDataUri";

/** A query for an image as a data URI, so that it is never decrypted into a file. */
export function useImageUri({ name, base64 }) {
  const { documents } = useServices();
  return useQuery({
    queryKey: ["documentImage", name],
    queryFn: async () =>
      toDataUri(base64 ? toByteArray(base64) : await documents.readImage(name)),
    enabled: Boolean(name),
    staleTime: "static",
  });
}
