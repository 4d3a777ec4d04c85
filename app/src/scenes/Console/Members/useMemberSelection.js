import { useState } from "react";

/**
 * The members checked for a bulk action. "All" means every member that matches
 * `filter`, loaded or not, and ends when the filter changes.
 * @param {number} matchCount how many members match `filter`
 */
export function useMemberSelection(filter, matchCount) {
  const [isActive, setIsActive] = useState(false);
  const [ids, setIds] = useState([]);
  const [wholeList, setWholeList] = useState(null);
  const isAll = wholeList?.filter === filter;

  const toggleId = (list, id) =>
    list.includes(id) ? list.filter((other) => other !== id) : [...list, id];

  function clearSelection() {
    setIds([]);
    setWholeList(null);
  }

  return {
    isActive,
    isAll,
    count: isAll ? matchCount - wholeList.excludedIds.length : ids.length,
    /** The selection as the bulk routes take it. */
    requestBody: isAll ? wholeList : { ids },
    hasMember: (id) =>
      isAll ? !wholeList.excludedIds.includes(id) : ids.includes(id),
    clearSelection,
    selectAll() {
      setIds([]);
      setWholeList({ filter, excludedIds: [] });
    },
    toggleMember(id) {
      if (isAll)
        setWholeList({
          filter,
          excludedIds: toggleId(wholeList.excludedIds, id),
        });
      else setIds(toggleId(ids, id));
    },
    toggleActive() {
      clearSelection();
      setIsActive(!isActive);
    },
  };
}
