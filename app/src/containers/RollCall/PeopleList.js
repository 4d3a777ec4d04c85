import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { PagedList } from "~/components/PagedList";

/** A PagedList of people, who have a `userId` in place of an `id`. */
export function PeopleList(props) {
  const { t } = useTranslation();
  return (
    <PagedList
      keyExtractor={({ userId }) => userId}
      // Following a row would scroll the list whenever that person's answer moves them.
      isScrollAnchored={false}
      emptyState={
        <EmptyState
          icon="account-search-outline"
          title={t("rollCalls.people.empty")}
        />
      }
      {...props}
    />
  );
}
