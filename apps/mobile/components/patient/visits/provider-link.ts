import type { Visit } from '@portal/contract';
import type { Href } from 'expo-router';

/** The free times of the visit's own provider and service. */
export function providerLink(visit: Visit, extra: { moveVisitId?: string } = {}): Href {
  const { doctorId: id, serviceType, service } = visit;
  return {
    pathname: '/providers/[id]',
    params: { id, serviceType, ...(service && { serviceCode: service.code }), ...extra },
  };
}
