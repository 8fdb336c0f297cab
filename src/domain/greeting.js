const TITLE_PATTERN = /^(?:m|mr|mrs|ms|miss|mme|mlle|dr|me|monsieur|madame)\.?$/i;
const COMPANY_PATTERN = /^(?:sci|sarl|sas|sasu|eurl|société|indivision)$/i;

/** Returns the name to greet: the first name, the whole name after a title, or "" for a company. */
export function getGreetingName(fullName) {
  const words = fullName.trim().split(/\s+/);
  if (words.some((word) => COMPANY_PATTERN.test(word))) return '';
  return TITLE_PATTERN.test(words[0]) ? words.join(' ') : words[0];
}
