import { memo } from 'react';
import { InviteBanner } from '../admin/InviteBanner';
import { DeletionRequestBanner } from '../admin/PersonParts';
import { OverdueHandovers } from '../counts/HandoverStatus';
import { BagWasteBanner, RecalledBagsBanner } from '../iv/BagNotices';
import { ApprovalBanner } from '../orders/ApprovalBanner';
import { OfflinePinBanner } from '../session/OfflinePinBanner';
import { PersonalNotices } from './PersonalNotices';
import { CountersignatureBanner, OpenDoseBanner, RequestBanners } from './WitnessBanners';

// The most urgent first. Each renders nothing when it has nothing to say.
const BANNERS = [
  RecalledBagsBanner,
  RequestBanners,
  PersonalNotices,
  OpenDoseBanner,
  BagWasteBanner,
  CountersignatureBanner,
  OverdueHandovers,
  ApprovalBanner,
  DeletionRequestBanner,
  InviteBanner,
  OfflinePinBanner,
];

export const Banners = memo(function Banners({ home }) {
  return BANNERS.map((Banner, index) => <Banner key={index} home={home} />);
});
