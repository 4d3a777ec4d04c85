import { useNavigation } from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { Button } from "~/components/Button";
import { EmptyState } from "~/components/EmptyState";
import { PagedList } from "~/components/PagedList";
import { Row } from "~/components/Row";
import { useApiPages } from "~/hooks/useApiPages";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useDebouncedValue } from "~/hooks/useDebouncedValue";
import { useSelectedId } from "~/hooks/useSelectedId";
import {
  getMemberCountsQuery,
  getMembersQuery,
} from "~/stores/administrationQueries";
import { MemberFilters } from "./MemberFilters";
import { MemberRow } from "./MemberRow";
import { SelectionActions } from "./SelectionActions";
import { useMemberSelection } from "./useMemberSelection";

function AddMemberButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <Button
        isCompact
        variant="outlined"
        icon="file-upload-outline"
        label={t("members.list.import")}
        style={styles.action}
        onPress={() => navigation.navigate("ImportMembers")}
      />
      <Button
        isCompact
        icon="account-plus-outline"
        label={t("members.list.invite")}
        style={styles.action}
        onPress={() => navigation.navigate("InviteMember")}
      />
    </Row>
  );
}

export function MemberList() {
  const { t } = useTranslation();
  const [openId, setOpenId] = useSelectedId();
  const [enteredFilter, setEnteredFilter] = useState({ q: "" });
  const filter = useDebouncedValue(enteredFilter, 150);

  const query = useApiPages({
    ...getMembersQuery(filter),
    placeholderData: keepPreviousData,
  });
  const counts = useApiQuery({
    ...getMemberCountsQuery({ q: filter.q, role: filter.role }),
    placeholderData: keepPreviousData,
  }).data;
  const selection = useMemberSelection(
    filter,
    counts?.[filter.status ?? "total"] ?? 0,
  );

  const renderRow = (member) =>
    selection.isActive ? (
      <MemberRow
        member={member}
        isChecked={selection.hasMember(member.id)}
        onPress={() => selection.toggleMember(member.id)}
      />
    ) : (
      <MemberRow
        member={member}
        isSelected={member.id === openId}
        onPress={() => setOpenId(member.id)}
      />
    );

  return (
    <>
      <MemberFilters
        filter={enteredFilter}
        counts={counts}
        selection={selection}
        onChange={setEnteredFilter}
      />
      <Divider />
      <View style={styles.body}>
        <View style={styles.footer}>
          {selection.isActive ? (
            <SelectionActions selection={selection} />
          ) : (
            <AddMemberButtons />
          )}
        </View>
        <Divider />
        <View style={styles.list}>
          <PagedList
            // A new filter starts at the top.
            key={JSON.stringify(filter)}
            query={query}
            renderRow={renderRow}
            emptyState={
              <EmptyState
                icon="account-search-outline"
                title={t("members.list.emptyTitle")}
                message={t("members.list.emptyMessage")}
              />
            }
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that a keyboard reaches the footer without passing every row.
  body: { flex: 1, flexDirection: "column-reverse" },
  list: { flex: 1 },
  footer: { paddingHorizontal: 12, paddingVertical: 8 },
  action: { flexGrow: 1 },
});
