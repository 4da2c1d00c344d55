import { OverdueHandovers } from '../counts/HandoverStatus';
import { PersonalNotices } from './PersonalNotices';
import { CountersignatureBanner, OpenDoseBanner, RequestBanners } from './WitnessBanners';

// The most urgent first. Each renders nothing when it has nothing to say.
const BANNERS = [RequestBanners, PersonalNotices, OpenDoseBanner, CountersignatureBanner, OverdueHandovers];

export const Banners = ({ home }) => BANNERS.map((Banner, index) => <Banner key={index} home={home} />);
