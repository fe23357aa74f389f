type: water
activity: kayak
name_pl: Przez dwie śluzy z Miłomłyna do Ostródy
name_en: Two locks, Miłomłyn to Ostróda
description_pl: >-
  Dobry odcinek na pierwsze spotkanie z kanałem: krótki, spokojny i z dwiema śluzami. Zaczyna się
  w Miłomłynie, na kilometrze zero, gdzie w 1844 roku ruszyła budowa. Tutejsza śluza opuszcza
  łodzie o 2,8 metra, najwięcej na całym kanale. Kilka kilometrów dalej czeka niższa śluza
  Zielona, a za nią kanał wychodzi na Jezioro Drwęckie i prowadzi prosto ku przystaniom i zamkowi
  w Ostródzie.

  Trasa jest częścią Szlaku Papieskiego, bo pływał tędy kajakiem Karol Wojtyła. Wystarczy na nią
  jeden dzień. Śluzy pracują w sezonie i tylko w wyznaczonych godzinach, więc przed wyjazdem
  zajrzyj do komunikatów Wód Polskich. W wąskim kanale zostaw miejsce statkom pasażerskim.
description_en: >-
  A good first taste of the canal: short, calm and with two locks. It starts at kilometre zero in
  Miłomłyn, where building began in 1844. The lock here lowers boats by 2.8 metres, more than any
  other on the canal. The smaller Zielona lock follows a few kilometres on, and beyond it the
  canal opens into Lake Drwęckie and leads to the marinas and castle of Ostróda.

  The route is part of the Papal Trail, because Karol Wojtyła, later John Paul II, paddled here.
  One day is enough for it. The locks work in season and at set hours only, so check the notices
  of Wody Polskie, the waterway authority, before you go. Leave room for passenger ships in the
  narrow canal.
artwork: milomlyn-lock
line:
  id: elblag-ostroda
  from: milomlyn-marina
stops:
  - milomlyn-marina
  - milomlyn-port
  - milomlyn-lock
  - zielona-lock
  - lake-drweckie
  - ostroda-lok-marina
  - ostroda-sailing-club
  - ostroda-port
  - ostroda-castle
sources:
  - https://zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
  - https://petlazulawska.pl/2023/04/25/komunikat-nawigacyjny-nr-12-2023/
  - https://variustur.pl/turystyka-przyjazdowa/kanal-elblaski/
  - oberlandkanal.info.pl, "Śluzy Miłomłyn i Zielona, 175 lat"
  - OpenStreetMap
