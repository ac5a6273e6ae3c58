import { thumbnailUrl } from '@kith/protocol';
import type { ComponentProps, ReactElement } from 'react';
import { type Control, type Path, useController } from 'react-hook-form';
import { PhotoField } from '../media/PhotoField';

interface Props<
  Values extends { photoId?: string | null },
  Output,
> extends Omit<ComponentProps<typeof PhotoField>, 'url' | 'onChange'> {
  control: Control<Values, unknown, Output>;
}

/** The `photoId` of a form. */
export function FormPhoto<Values extends { photoId?: string | null }, Output>({
  control,
  ...rest
}: Props<Values, Output>): ReactElement {
  const { field } = useController({ control, name: 'photoId' as Path<Values> });
  return (
    <PhotoField
      {...rest}
      url={field.value ? thumbnailUrl(field.value) : null}
      onChange={photo => field.onChange(photo?.id ?? null)}
    />
  );
}
