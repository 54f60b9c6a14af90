import Banner from '../../../components/phone/Banner';
import { formatLinksSubject } from '../linkStatus';
import { useConnectGoogle } from './useGoogleConnection';

/** Offers to reconnect the first Google account that refuses to sync any of `links`. */
export default function ReconnectBanner({ links }) {
    const { connectGoogle } = useConnectGoogle();
    const refusedLinks = links.filter(({ status }) => status === 'auth_error');
    if (refusedLinks.length === 0) return null;

    return (
        <Banner
            tone="warning"
            message={`${formatLinksSubject(refusedLinks)} stopped syncing`}
            actionLabel="Reconnect"
            onAction={() => connectGoogle(refusedLinks[0].google_account_id)}
        />
    );
}
