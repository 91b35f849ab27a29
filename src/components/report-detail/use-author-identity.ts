import type { Schemas } from '@/api/schemas';

import { useReportDetailStrings } from './report-detail.i18n';

interface AuthorIdentity {
  name: string;
  mascotId: string | null;
}

export function useAuthorIdentity(author: Schemas['Author']): AuthorIdentity {
  const t = useReportDetailStrings();
  return author.kind === 'named'
    ? { name: author.displayName, mascotId: author.mascotId }
    : { name: t(`author.${author.kind}`), mascotId: null };
}
