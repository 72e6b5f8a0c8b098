type WithSingular<Key> = Key extends `${infer Stem}_other` ? Key | `${Stem}_one` : Key;

/** The shape of a Korean text file in English, where each `_other` plural also needs a `_one`. */
export type Translated<Korean> = {
  [Key in keyof Korean as WithSingular<Key>]: Korean[Key] extends string
    ? string
    : Translated<Korean[Key]>;
};
