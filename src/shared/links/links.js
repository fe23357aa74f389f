/** Content names only these schemes; any other could start an arbitrary app. */
export function isAllowedLink(url) {
  return /^(https?:\/\/|tel:)/i.test(url);
}

export function createPhoneUrl(phone) {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

/** An approximate position would give a wrong destination, so such a poi uses its address. */
function getDirectionsDestination(poi) {
  if (!poi.is_approximate) {
    return `${poi.lat},${poi.lon}`;
  }
  return poi.address ?? `${poi.title_pl}, ${poi.locality}`;
}

/** Both addresses are universal links that open the platform's maps app. */
export function createDirectionsUrl(poi, platformName) {
  const destination = encodeURIComponent(getDirectionsDestination(poi));
  return platformName === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

/** Returns the host name of `url`, without "www.". */
export function formatWebsite(url) {
  return url.replace(/^https?:\/\/(www\.)?/i, '').split('/')[0];
}
