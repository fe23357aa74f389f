title_pl: Śledzie w górę, kartofle w dół
title_en: Herrings up, potatoes down
lat: 54.00811
lon: 19.60697
text_pl: >-
  Gdybyście płynęli tędy w dziewiętnastym wieku, mijalibyście pływający sklep. W górę, ku
  jeziorom, jechały węgiel, cegły, szkło i meble, a do tego sól, ser i śledzie. W dół, do Elbląga,
  płynęły kartofle, buraki, zboże i drewno.

  Złote czasy trwały krótko. Już w 1872 roku do Ostródy dotarła kolej i zaczęła odbierać barkom
  ładunki. Osiem lat później kanał zarobił trzynaście tysięcy marek, a jego utrzymanie kosztowało
  sześćdziesiąt tysięcy. Z pomocą przyszedł ładunek zupełnie nowego rodzaju: taki, który sam wchodzi
  na pokład, wcale się nie spieszy i jeszcze się cieszy, że płynie powoli. Czyli wy.
text_en: >-
  Had you come this way in the nineteenth century, you would have passed a floating shop. Up
  towards the lakes went coal, bricks, glass and furniture, along with salt, cheese and herrings.
  Down to Elbląg came potatoes, beets, grain and timber.

  The golden age was short. In 1872 the railway reached Ostróda and began to take the barges’
  loads. Eight years later the canal earned thirteen thousand marks and cost sixty thousand to
  maintain. Help came from an entirely new kind of cargo: one that walks on board by itself, is in
  no hurry, and is actually pleased to go slowly. In other words, you.
sources:
  - kanalelblaski.eu, art. 1517
  - https://dziennikzwiazkowy.com/reportaze-2/150-lat-kanau-ostrodzko-elblskiego/
