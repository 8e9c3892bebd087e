import type { Directory } from '@tonkla/domain/schemas/directory';

import type { HttpClient } from './httpClient';

export function fetchDirectory(http: HttpClient): Promise<Directory> {
  return http.sendPublic({ url: '/directory' });
}
