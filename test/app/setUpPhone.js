// Hermes lacks these, so no phone code may rely on Node's.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.DisplayNames;
delete Intl.ListFormat;
