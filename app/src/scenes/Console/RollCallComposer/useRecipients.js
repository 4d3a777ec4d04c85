import { useState } from "react";
import { useApiQuery } from "~/hooks/useApiQuery";
import { WHEREABOUTS_COUNTRIES_QUERY } from "~/stores/rollCalls/rollCallQueries";

const toUserIds = (people) => people.map(({ userId }) => userId);

/**
 * Who a roll call will ask: the people in `country`, with the watcher's
 * exceptions. Each person passed in has `userId` and `isInCountry`.
 */
export function useRecipients(country) {
  const { data } = useApiQuery(WHEREABOUTS_COUNTRIES_QUERY);
  const [exceptionsByCountry, setExceptionsByCountry] = useState({});
  const exceptions = exceptionsByCountry[country] ?? [];
  const addedPeople = exceptions.filter(({ isInCountry }) => !isInCountry);
  const removedPeople = exceptions.filter(({ isInCountry }) => isInCountry);

  const summary = data?.items.find((item) => item.country === country);
  const listedCount = summary
    ? summary.presentCount + summary.arrivingCount
    : 0;
  const findException = (person) =>
    exceptions.find(({ userId }) => userId === person.userId);

  return {
    addedPeople,
    addedUserIds: toUserIds(addedPeople),
    removedUserIds: toUserIds(removedPeople),
    hasChanges: exceptions.length > 0,
    /** Null until the country is chosen and its headcount is loaded. */
    count:
      country && data
        ? listedCount + addedPeople.length - removedPeople.length
        : null,

    isSelected(person) {
      const exception = findException(person);
      return exception ? !exception.isInCountry : person.isInCountry;
    },

    togglePerson(person) {
      const exception = findException(person);
      const newExceptions = exception
        ? exceptions.filter((other) => other !== exception)
        : [...exceptions, person];
      setExceptionsByCountry({
        ...exceptionsByCountry,
        [country]: newExceptions,
      });
    },
  };
}
