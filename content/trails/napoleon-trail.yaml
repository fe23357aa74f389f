type: land
activity: walk
name_pl: Szlak Napoleoński z Kamieńca do Iławy
name_en: The Napoleon Trail, Kamieniec to Iława
description_pl: >-
  Dwie wielkie ruiny i lasy Pojezierza Iławskiego między nimi. Zielony szlak zaczyna się w
  Kamieńcu, przy barokowym pałacu, w którym Napoleon mieszkał od kwietnia do czerwca 1807 roku.
  Rezydencja spłonęła w 1945 roku, ale jej mury wciąż dają pojęcie o dawnej skali.

  Dalej znaki prowadzą obok rezerwatu Czerwica i przez Piotrkowo do Szymbarka, pod zamek kapituły
  pomezańskiej z bramą z 1386 roku. Zamek jest własnością prywatną, więc nie licz na wejście do
  środka. Szlak kończy się na dworcu w Iławie. To trasa na dwa dni marszu. Dojazd do Kamieńca i
  nocleg zaplanuj wcześniej, a wodę i prowiant zabierz ze sobą.
description_en: >-
  Two great ruins, with the forests of the Iława Lakeland between them. The green trail starts in
  Kamieniec, at the Baroque palace where Napoleon lived from April to June 1807. The house burned
  in 1945, but its walls still give a sense of its scale.

  The waymarks lead on past the Czerwica reserve and through Piotrkowo to Szymbark, and the castle
  of the Pomesanian chapter, whose gate is dated 1386. The castle is privately owned, so do not
  count on going inside. The trail ends at Iława’s main station. Allow two days on foot. Arrange
  your transport to Kamieniec and a bed for the night in advance, and carry your own water and
  food.
artwork: szymbark-castle
length_km: 38.4
stops:
  - kamieniec-palace
  - czerwica-reserve
  - { name: Piotrkowo, lat: 53.68159, lon: 19.49652 }
  - szymbark-castle
  - ilawa-station
sources:
  - szlaki.mazury.pl, szlak-111
  - https://zamkipolskie.com/szymb/szymb.html
  - GUGiK PRNG
