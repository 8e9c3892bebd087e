import type { Directory } from '@tonkla/domain/schemas/directory';

import { fetchDirectory } from '@/api/directory';

import { useResource, type Resource } from './useResource';

export function useDirectory(): Resource<Directory> {
  return useResource({ key: ['directory'], fetchData: fetchDirectory });
}
