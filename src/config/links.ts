/** The pages under Links in Profile. Their texts are in `profile.links.<id>`. */
export const COMMUNITY_LINKS = [
  {
    id: 'news',
    icon: 'newspaper-variant-outline',
    url: 'https://www.irishchurches.org/',
  },
  {
    id: 'dailyPrayer',
    icon: 'book-open-page-variant-outline',
    url: 'https://sacredspace.com/',
  },
  { id: 'community', icon: 'hands-pray', url: 'https://www.24-7prayer.com/' },
] as const;
