// Hermes lacks these, so no phone code may rely on Node's.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.DisplayNames;
delete Intl.ListFormat;

// React's development build captures a stack for each element; jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
