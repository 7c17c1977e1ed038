type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

/** German and Danish are typed against English, so a missing or extra key fails the type check. */
export function inThreeLanguages<English>(messages: {
  en: English;
  de: NoInfer<Translation<English>>;
  da: NoInfer<Translation<English>>;
}): typeof messages {
  return messages;
}
