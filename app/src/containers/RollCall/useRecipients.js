import { useState } from "react";

const toUserIds = (people) => people.map(({ userId }) => userId);

/** Adds `isInCountry` to the people of a list that holds nobody else. */
export const markAsInCountry = (people) =>
  people.map((person) => ({ ...person, isInCountry: true }));

/**
 * Who a roll call will ask: the people in `country`, with the watcher's
 * exceptions. Each person passed in has `userId` and `isInCountry`.
 * @param {number|null} headcount how many are asked with no exception; null while unknown
 */
export function useRecipients(country, headcount) {
  const [exceptionsByCountry, setExceptionsByCountry] = useState({});
  const exceptions = exceptionsByCountry[country] ?? [];
  const addedPeople = exceptions.filter(({ isInCountry }) => !isInCountry);
  const removedPeople = exceptions.filter(({ isInCountry }) => isInCountry);

  const findException = (person) =>
    exceptions.find(({ userId }) => userId === person.userId);

  return {
    addedPeople,
    addedUserIds: toUserIds(addedPeople),
    removedUserIds: toUserIds(removedPeople),
    hasChanges: exceptions.length > 0,
    count:
      headcount === null
        ? null
        : headcount + addedPeople.length - removedPeople.length,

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
