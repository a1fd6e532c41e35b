import { useEffect } from 'react';
import { useServices } from '../common';
import { useRouteFiles } from './useOpenFile';

export function IncomingFiles() {
  const { incoming } = useServices();
  const routeFiles = useRouteFiles();
  useEffect(() => incoming.listen(routeFiles), [incoming, routeFiles]);
  return null;
}
