import type { Language } from '@tonkla/domain/language';
import type { PlaylistDetail } from '@tonkla/domain/schemas/content';

import { findContentSummaries } from './queries';
import type { ServerContext } from '../../context';
import { localizeColumn } from '../../db/json';

/** Lists every playlist, or only `playlistId`, with its published content. A playlist without any is omitted. */
export async function listPlaylists(
  context: ServerContext,
  language: Language,
  playlistId?: string,
): Promise<PlaylistDetail[]> {
  let query = context.db.selectFrom('playlists').selectAll().orderBy('sortOrder').orderBy('id');
  if (playlistId) query = query.where('id', '=', playlistId);
  const rows = await query.execute();
  const contentIds = rows.flatMap((row) => row.contentIds);
  const summariesById = await findContentSummaries(context, contentIds, language);

  return rows
    .map((row) => {
      const items = [...new Set(row.contentIds)].flatMap((id) => summariesById.get(id) ?? []);
      return {
        id: row.id,
        title: localizeColumn(row.title, language),
        contentIds: items.map((item) => item.id),
        thumbnailUrl: items.find((item) => item.thumbnailUrl)?.thumbnailUrl ?? null,
        items,
      };
    })
    .filter((playlist) => playlist.items.length > 0);
}
