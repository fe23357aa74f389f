type: land
activity: bike
name_pl: Rowerem wokół jeziora Narie
name_en: Around Lake Narie by bike
description_pl: >-
  Wycieczka, która łączy gotyckie miasteczko z jeziorem pełnym zatok. Narie ma dziewiętnaście wysp i
  ponad czterdzieści metrów głębokości.

  Ruszasz spod morąskiego ratusza, przed którym stoją armaty z wojny francusko-pruskiej. Po
  niespełna ośmiu kilometrach docierasz do Kretowin nad samą wodą, najlepszego miejsca na pierwszy
  postój. Dalej szlak okrąża jezioro przez Wilnowo, Boguchwały, Ponary, Gulbity i Bogaczewo. Na
  pętlę przeznacz pół dnia, a resztę zostaw na Morąg: zamek krzyżacki, kościół z kryształowymi
  sklepieniami i muzeum w pałacu Dohnów. Do miasta dojedziesz pociągiem.
description_en: >-
  This ride pairs a small Gothic town with a lake full of bays. Narie has nineteen islands and is
  over forty metres deep.

  You set off from Morąg’s town hall, guarded by cannons from the Franco-Prussian War. In just
  under eight kilometres you reach Kretowiny, right on the water and the best place for a first
  break. The trail then circles the lake through Wilnowo, Boguchwały, Ponary, Gulbity and
  Bogaczewo. Allow half a day for the loop and keep the rest for Morąg itself: the Teutonic
  castle, a church with crystal vaults and the museum in the Dohna Palace. You can reach the town
  by train.
artwork: lake
length_km: 37.4
is_loop: true
stops:
  - morag-town-hall
  - morag-dohna-palace
  - morag-castle
  - morag-church
  - { name: Kretowiny, lat: 53.88582, lon: 20.02228, object_id: lake-narie }
  - { name: Wilnowo, lat: 53.89741, lon: 20.06017 }
  - { name: Boguchwały, lat: 53.91874, lon: 20.0742 }
  - { name: Ponary, lat: 53.93956, lon: 20.02728 }
  - { name: Gulbity, lat: 53.941, lon: 19.98727 }
  - { name: Bogaczewo, lat: 53.91319, lon: 19.98739 }
sources:
  - https://mazury.travel/rowery/szlaki/szlak-wokol-jeziora-narie/
  - https://jeziorapolski.pl/jezioro-narie
  - https://tonz.olsztyn.pl/?id=142
  - GUGiK PRNG
