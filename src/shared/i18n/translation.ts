/** The Japanese counterpart of `Messages`: the same keys, without the `_one` plural form that Japanese lacks. */
export type Translation<Messages> = {
  [Key in keyof Messages as Key extends `${string}_one` ? never : Key]: Messages[Key] extends string
    ? string
    : Translation<Messages[Key]>;
};
