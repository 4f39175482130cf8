/** Returns `{ url, label }` for the organiser's link, or null unless it is http or https. */
export function getOrganiserLink({ infoUrl }) {
  const match = /^https?:\/\/(?:www\.)?([^\s/]\S*?)\/?$/.exec(infoUrl);
  return match && { url: infoUrl, label: match[1] };
}

export function formatTournamentLocation({ venue, city }) {
  return venue ? `${venue}, ${city}` : city;
}
