title_pl: Parowiec z kołem na ogonie
title_en: The steamer with a wheel on its tail
lat: 53.87592
lon: 19.79283
text_pl: >-
  Kanału trzeba było doglądać, więc jego zarządcy mieli własny parowiec. Zbudowano go w Elblągu w
  1881 roku, gdy twórca kanału kończył osiemdziesiąt lat, i nazwano na jego cześć: Steenke.

  Parowce nosiły wtedy zwykle koła łopatkowe po bokach. Taki statek utknąłby jednak w pierwszej
  tutejszej śluzie, dlatego ten dostał koło z tyłu. Miał szesnaście metrów długości i pięć osób
  załogi, służył za holownik i woził inspektorów. Wiele lat później pływał na nim młody mechanik,
  Adolf Tetzlaff. Poznał szlak tak dobrze, że w końcu kupił własną łódź i zaczął wozić turystów.
text_en: >-
  A canal needs looking after, so its managers had a steamer of their own. She was built in Elbląg
  in 1881, the year the canal’s creator turned eighty, and was named Steenke in his honour.

  Steamers of the day usually wore their paddle wheels at the sides. Such a boat would have stuck
  in the first lock here, so this one had her wheel at the back. Sixteen metres long, with a crew
  of five, she did the towing and carried the inspectors. Years later a young mechanic called
  Adolf Tetzlaff served on her. He came to know the route so well that he bought a boat of his own
  and started carrying tourists.
sources:
  - https://oberlandkanal.info.pl/statek-inspekcyjny-steenke
  - http://kanalelblaski.eu/1519-adolf-tetzlaff-i-jegobiala-flota.html
