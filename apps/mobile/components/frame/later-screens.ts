import { Devices } from '@/components/account/Devices';
import { DoctorVisitPage } from '@/components/doctor/DoctorVisitPage';
import { EarlierVisits } from '@/components/doctor/EarlierVisits';
import { PhysicianScreen } from '@/components/patient/booking/PhysicianScreen';
import { ProviderScreen } from '@/components/patient/booking/ProviderScreen';
import { ProviderSearch } from '@/components/patient/booking/ProviderSearch';
import { ComplaintScreen } from '@/components/patient/complaint/ComplaintScreen';
import { ConsentsScreen } from '@/components/patient/consents/ConsentsScreen';
import { GrantScreen } from '@/components/patient/consents/GrantScreen';
import { RoomPage } from '@/components/patient/consultation/RoomPage';
import { DeleteAccount } from '@/components/patient/deletion/DeleteAccount';
import { Inbox } from '@/components/patient/inbox/Inbox';
import { CardsPage } from '@/components/patient/payments/CardsPage';
import { InvoiceList } from '@/components/patient/payments/InvoiceList';
import { PaymentPage } from '@/components/patient/payments/PaymentPage';
import { RecordsScreen } from '@/components/patient/records/RecordsScreen';
import { PrivateEntriesScreen } from '@/components/patient/sharing/PrivateEntriesScreen';
import { Bookings } from '@/components/patient/visits/Bookings';
import { VisitPage } from '@/components/patient/visits/VisitPage';

/**
 * The screens that the web app fetches after its first one. They are one file, since Expo moves
 * whatever two such files share back to the start.
 */
export const laterScreens = {
  Bookings,
  CardsPage,
  ComplaintScreen,
  ConsentsScreen,
  DeleteAccount,
  Devices,
  DoctorVisitPage,
  EarlierVisits,
  GrantScreen,
  Inbox,
  InvoiceList,
  PaymentPage,
  PhysicianScreen,
  PrivateEntriesScreen,
  ProviderScreen,
  ProviderSearch,
  RecordsScreen,
  RoomPage,
  VisitPage,
};

export type LaterScreens = typeof laterScreens;
