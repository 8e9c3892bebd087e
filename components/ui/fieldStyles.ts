import { makeStyles } from '@/utils/makeStyles';

export const useFieldStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.card,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.down },
  disabled: { backgroundColor: colors.hairline },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.md,
    fontFamily: type.paragraph.fontFamily,
    fontSize: type.paragraph.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2.5 * size.control, textAlignVertical: 'top' },
}));
