import { defineTranslations } from '../defineTranslations';

export const friends = defineTranslations({
  en: {
    title: 'Friends',
    titleWithRequests_one: 'Friends, {{count}} follow request',
    titleWithRequests_other: 'Friends, {{count}} follow requests',
    search: 'Search by handle',
    noResults:
      'No handle starts with “{{handlePrefix}}”. Check the spelling with your friend.',
    kinds: {
      mutuals: 'Mutuals',
      followers: 'Followers',
      following: 'Following',
      requests: 'Requests',
    },
    requestCount: 'Requests ({{requestCount}})',
    empty: {
      mutuals:
        'Search for a friend and follow them. Once they follow you back, you can swap memes.',
      followers:
        'No followers yet. Tell your friends that you are @{{handle}}.',
      following: "You don't follow anyone yet. Search for a friend's handle.",
      requests: 'No follow requests are waiting.',
    },
    follow: 'Follow',
    followBack: 'Follow back',
    requested: 'Requested',
    unfollow: 'Unfollow',
    accept: 'Accept',
    decline: 'Decline',
    moreOptions: 'More options',
    private: 'Private account',
    followsYou: 'Follows you',
    requestReceived: '{{displayName}} wants to follow you.',
    unavailable: "This account isn't available.",
  },
  tr: {
    title: 'Arkadaşlar',
    titleWithRequests_one: 'Arkadaşlar, {{count}} takip isteği',
    titleWithRequests_other: 'Arkadaşlar, {{count}} takip isteği',
    search: 'Kullanıcı adıyla ara',
    noResults:
      '“{{handlePrefix}}” ile başlayan bir kullanıcı adı yok. Yazılışını arkadaşına sor.',
    kinds: {
      mutuals: 'Karşılıklı',
      followers: 'Takipçiler',
      following: 'Takip',
      requests: 'İstekler',
    },
    requestCount: 'İstekler ({{requestCount}})',
    empty: {
      mutuals:
        'Bir arkadaşını bul ve takip et. O da seni takip edince birbirinize caps gönderebilirsiniz.',
      followers:
        'Henüz takipçin yok. Arkadaşlarına kullanıcı adını söyle: @{{handle}}',
      following:
        'Henüz kimseyi takip etmiyorsun. Bir arkadaşının kullanıcı adını ara.',
      requests: 'Bekleyen takip isteği yok.',
    },
    follow: 'Takip et',
    followBack: 'Geri takip et',
    requested: 'İstek gitti',
    unfollow: 'Takibi bırak',
    accept: 'Kabul et',
    decline: 'Reddet',
    moreOptions: 'Diğer seçenekler',
    private: 'Gizli hesap',
    followsYou: 'Seni takip ediyor',
    requestReceived: '{{displayName}} seni takip etmek istiyor.',
    unavailable: 'Bu hesaba ulaşılamıyor.',
  },
});
