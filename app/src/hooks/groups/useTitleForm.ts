import { valibotResolver } from '@hookform/resolvers/valibot';
import { GroupTitle } from '@kith/protocol';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

const resolver = valibotResolver(v.object({ title: GroupTitle }));

export type TitleForm = UseFormReturn<{ title: string }>;

export const useTitleForm = (title = ''): TitleForm =>
  useForm({ resolver, defaultValues: { title } });
