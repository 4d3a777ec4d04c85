import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Notice } from "~/components/Notice";
import { SearchField } from "~/components/SearchField";
import { SegmentedControl } from "~/components/SegmentedControl";
import { RecipientDialog } from "~/containers/RollCall/RecipientDialog";
import {
  markAsInCountry,
  useRecipients,
} from "~/containers/RollCall/useRecipients";
import { useAction } from "~/hooks/useAction";
import { useApiPages } from "~/hooks/useApiPages";
import { usePeopleSearch } from "~/hooks/usePeopleSearch";
import { useServices } from "~/hooks/useServices";
import { useFormat } from "~/i18n/useFormat";
import {
  getTravellersQuery,
  getUnaskedQuery,
  ROLL_CALLS_KEY,
  WHEREABOUTS_KEY,
} from "~/stores/rollCalls/rollCallQueries";

const SCOPES = ["country", "everyone"];

/** The people of `scope` whom the roll call has not asked. */
function useCandidates({ id, country }, scope, q) {
  const isCountryScope = scope === "country";
  const query = useApiPages(
    isCountryScope
      ? getUnaskedQuery(id, { q })
      : getTravellersQuery({ country, q, notInRollCall: id }),
  );
  return isCountryScope && query.data
    ? { ...query, data: markAsInCountry(query.data) }
    : query;
}

/**
 * Adds people to an open roll call. Those in its country start ticked.
 * @param {number|null} props.unaskedCount how many those are; null while unknown
 */
export function AskMoreDialog({ rollCall, unaskedCount, onDismiss }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { api, feedback, serverCache } = useServices();
  const [scope, setScope] = useState(
    unaskedCount === 0 ? "everyone" : "country",
  );
  const [error, setError] = useState(null);
  const { fieldProps, searchText } = usePeopleSearch();
  const query = useCandidates(rollCall, scope, searchText);
  const recipients = useRecipients(rollCall.country, unaskedCount);
  const { count, addedUserIds, removedUserIds } = recipients;

  const askAction = useAction(async () => {
    await api.post(`/roll-calls/${rollCall.id}/people`, {
      addedUserIds,
      removedUserIds,
    });
    onDismiss();
    feedback.showMessage(t("rollCalls.unasked.done"));
    serverCache.refresh(ROLL_CALLS_KEY);
    serverCache.refresh(WHEREABOUTS_KEY);
  }, setError);

  return (
    <RecipientDialog
      query={query}
      recipients={recipients}
      actions={
        <Button
          isCompact
          label={
            count > 0
              ? t("rollCalls.composer.submit", { count })
              : t("rollCalls.composer.add")
          }
          disabled={!count}
          isBusy={askAction.isBusy}
          onPress={askAction.run}
        />
      }
      onDismiss={onDismiss}
    >
      <SegmentedControl
        label={t("rollCalls.unasked.scope")}
        options={SCOPES.map((value) => ({
          value,
          label: t(`rollCalls.unasked.scopes.${value}`),
        }))}
        value={scope}
        onChange={setScope}
      />
      <SearchField {...fieldProps} />
      {error && <Notice tone="error" message={formatError(error)} />}
    </RecipientDialog>
  );
}
