- category: chaises
  picture: terrace-chair
  description: Résiste au soleil et à la pluie, se lave au jet et se rentre vite le soir. Prix à l’unité.
  descriptionAr: يقاوم الشمس والمطر، يغسل بالماء ويسهل جمعه مساء. الثمن للوحدة.
  products:
    - name: Chaise de terrasse bistrot tressée
      nameAr: كرسي تيراس بيسترو مضفور
      brand: Mirleft
      model: Corniche
      specs:
        - [Usage, Terrasse]
        - [Structure, Aluminium]
        - [Assise, Résine tressée]
        - [Empilable, Oui]
        - [Hauteur d’assise, 46 cm]
        - [Charge maximale, 130 kg]
        - [Dimensions (L x P x H), 460 x 570 x 880 mm]
      offers:
        - { vendor: detroit-horeca, priceMad: '520.00', stock: 219, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: mobilier-maamora, priceMad: '540.00', stock: 52, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '560.00', stock: 3, deliveryDays: 1, warrantyMonths: 12 }
    - name: Chaise de terrasse tressée avec accoudoirs
      nameAr: كرسي تيراس مضفور بمساند
      brand: Mirleft
      model: Corniche-A
      specs:
        - [Usage, Terrasse]
        - [Structure, Aluminium]
        - [Assise, Résine tressée]
        - [Empilable, Oui]
        - [Hauteur d’assise, 46 cm]
        - [Charge maximale, 130 kg]
        - [Dimensions (L x P x H), 550 x 580 x 880 mm]
      offers:
        - { vendor: mobilier-maamora, priceMad: '640.00', stock: 67, deliveryDays: 10, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '650.00', stock: 162, deliveryDays: 3, warrantyMonths: 12 }
    - name: Chaise de terrasse en polypropylène
      nameAr: كرسي تيراس من البوليبروبيلين
      brand: Mirleft
      model: Lagune
      specs:
        - [Usage, Terrasse]
        - [Structure, Polypropylène]
        - [Assise, Polypropylène anti-UV]
        - [Empilable, Oui]
        - [Hauteur d’assise, 45 cm]
        - [Charge maximale, 120 kg]
        - [Dimensions (L x P x H), 470 x 520 x 810 mm]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '210.00', stock: 200, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '215.00', stock: 141, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '220.00', stock: 142, deliveryDays: 5, warrantyMonths: 24 }
    - name: Chaise de terrasse aluminium et toile
      nameAr: كرسي تيراس ألمنيوم وقماش
      brand: Mirleft
      model: Alizé
      specs:
        - [Usage, Terrasse]
        - [Structure, Aluminium]
        - [Assise, Toile polyester enduite]
        - [Empilable, Oui]
        - [Hauteur d’assise, 44 cm]
        - [Charge maximale, 120 kg]
        - [Dimensions (L x P x H), 540 x 580 x 840 mm]
      offers:
        - { vendor: mobilier-maamora, priceMad: '430.00', stock: 84, deliveryDays: 11, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '445.00', stock: 0, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '465.00', stock: 132, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '480.00', stock: 169, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '490.00', stock: 144, deliveryDays: 1, warrantyMonths: 12 }
    - name: Chaise de terrasse en fer forgé
      nameAr: كرسي تيراس من الحديد المطروق
      brand: Cèdre & Fer
      model: Riad-FF
      specs:
        - [Usage, Terrasse]
        - [Structure, Acier]
        - [Assise, Coussin déhoussable]
        - [Empilable, Non]
        - [Hauteur d’assise, 47 cm]
        - [Charge maximale, 150 kg]
        - [Dimensions, L43xP50xH92 cm]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '580.00', stock: 61, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: mobilier-maamora, priceMad: '590.00', stock: 83, deliveryDays: 13, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '600.00', stock: 1, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '620.00', stock: 107, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '630.00', stock: 236, deliveryDays: 10, warrantyMonths: 12 }
    - name: Chaise de terrasse pliante en acier
      nameAr: كرسي تيراس فولاذي قابل للطي
      brand: Cèdre & Fer
      model: Jardin-P
      specs:
        - [Usage, Terrasse]
        - [Structure, Acier]
        - [Assise, Lattes acier]
        - [Empilable, Non]
        - [Hauteur d’assise, 45 cm]
        - [Dimensions, L42xP47xH82 cm]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '340.00', stock: 78, deliveryDays: 7, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '350.00', stock: 145, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: mobilier-maamora, priceMad: '365.00', stock: 50, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '370.00', stock: 2, deliveryDays: 6, warrantyMonths: 12 }
    - name: Chaise de terrasse en polypropylène avec accoudoirs
      nameAr: كرسي تيراس من البوليبروبيلين بمساند
      brand: Mirleft
      model: Lagune-A
      specs:
        - [Usage, Terrasse]
        - [Structure, Polypropylène]
        - [Assise, Polypropylène anti-UV]
        - [Empilable, Oui]
        - [Hauteur d’assise, 45 cm]
        - [Charge maximale, 130 kg]
        - [Dimensions (L x P x H), 570 x 540 x 810 mm]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '270.00', stock: 119, deliveryDays: 10, warrantyMonths: 12 }
    - name: Chaise de terrasse en corde tressée
      nameAr: كرسي تيراس من الحبال المضفورة
      brand: Mirleft
      model: Cordage
      specs:
        - [Usage, Terrasse]
        - [Structure, Aluminium]
        - [Assise, Corde et coussin]
        - [Empilable, Oui]
        - [Hauteur d’assise, 46 cm]
        - [Charge maximale, 120 kg]
        - [Dimensions (L x P x H), 560 x 600 x 800 mm]
      offers:
        - { vendor: saiss-equipement, priceMad: '790.00', stock: 100, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '800.00', stock: 92, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: mobilier-maamora, priceMad: '830.00', stock: 229, deliveryDays: 13, warrantyMonths: 12 }
    - name: Chaise de terrasse en aluminium
      nameAr: كرسي تيراس من الألمنيوم
      brand: Mirleft
      model: Marina
      specs:
        - [Usage, Terrasse]
        - [Structure, Aluminium]
        - [Assise, Lattes aluminium]
        - [Empilable, Oui]
        - [Hauteur d’assise, 45 cm]
        - [Charge maximale, 120 kg]
        - [Dimensions (L x P x H), 530 x 570 x 740 mm]
      offers:
        - { vendor: mobilier-maamora, priceMad: '360.00', stock: 54, deliveryDays: 9, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '370.00', stock: 0, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '375.00', stock: 168, deliveryDays: 2, warrantyMonths: 24 }
- category: chaises
  picture: dining-chair
  description: Assemblages renforcés pour un usage quotidien en salle, avec patins de protection. Prix à l’unité.
  descriptionAr: وصلات متينة للاستعمال اليومي داخل القاعة مع واقيات للأرضية. الثمن للوحدة.
  products:
    - name: Chaise de restaurant en hêtre
      nameAr: كرسي مطعم من خشب الزان
      brand: Cèdre & Fer
      model: Bistrot-H
      specs:
        - [Usage, Intérieur]
        - [Structure, Bois]
        - [Assise, Hêtre verni]
        - [Empilable, Non]
        - [Hauteur d’assise, 46 cm]
        - [Charge maximale, 130 kg]
        - [Dimensions, L43xP50xH86 cm]
      offers:
        - { vendor: mobilier-maamora, priceMad: '590.00', stock: 45, deliveryDays: 7, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '610.00', stock: 124, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '620.00', stock: 74, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '630.00', stock: 199, deliveryDays: 5, warrantyMonths: 12 }
    - name: Chaise de restaurant en velours
      nameAr: كرسي مطعم من المخمل
      brand: Cèdre & Fer
      model: Salon-V
      specs:
        - [Usage, Intérieur]
        - [Structure, Bois]
        - [Assise, Velours antitache]
        - [Empilable, Non]
        - [Hauteur d’assise, 48 cm]
        - [Charge maximale, 130 kg]
        - [Dimensions, L50xP57xH85 cm]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '890.00', stock: 2, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '910.00', stock: 185, deliveryDays: 8, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '930.00', stock: 0, deliveryDays: 2, warrantyMonths: 12 }
    - name: Chaise de restaurant cannée
      nameAr: كرسي مطعم بظهر من القش
      brand: Cèdre & Fer
      model: Cannage
      specs:
        - [Usage, Intérieur]
        - [Structure, Bois]
        - [Assise, Cannage]
        - [Empilable, Non]
        - [Hauteur d’assise, 46 cm]
        - [Charge maximale, 110 kg]
        - [Dimensions, L45xP52xH84 cm]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '980.00', stock: 159, deliveryDays: 9, warrantyMonths: 24 }
        - { vendor: mobilier-maamora, priceMad: '1020.00', stock: 58, deliveryDays: 11, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '1030.00', stock: 105, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '1040.00', stock: 55, deliveryDays: 2, warrantyMonths: 24 }
    - name: Chaise de restaurant pour banquet
      nameAr: كرسي مطعم للحفلات
      brand: Mirleft
      model: Gala
      specs:
        - [Usage, Intérieur]
        - [Structure, Acier]
        - [Assise, Mousse et tissu]
        - [Empilable, Oui]
        - [Hauteur d’assise, 46 cm]
        - [Charge maximale, 150 kg]
        - [Dimensions (L x P x H), 440 x 520 x 930 mm]
      offers:
        - { vendor: saiss-equipement, priceMad: '320.00', stock: 157, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: mobilier-maamora, priceMad: '325.00', stock: 3, deliveryDays: 15, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '335.00', stock: 118, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '350.00', stock: 2, deliveryDays: 5, warrantyMonths: 12 }
    - name: Chaise de restaurant bois et métal
      nameAr: كرسي مطعم من الخشب والمعدن
      brand: Cèdre & Fer
      model: Atelier
      specs:
        - [Usage, Intérieur]
        - [Structure, Acier]
        - [Assise, Contreplaqué de chêne]
        - [Empilable, Oui]
        - [Hauteur d’assise, 46 cm]
        - [Charge maximale, 130 kg]
        - [Dimensions, L44xP51xH80 cm]
      offers:
        - { vendor: detroit-horeca, priceMad: '460.00', stock: 3, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '480.00', stock: 142, deliveryDays: 10, warrantyMonths: 12 }
        - { vendor: mobilier-maamora, priceMad: '490.00', stock: 83, deliveryDays: 14, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '495.00', stock: 128, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '515.00', stock: 127, deliveryDays: 1, warrantyMonths: 24 }
- category: chaises
  picture: bar-stool
  description: Avec repose-pieds, pour un comptoir de 105 à 110 cm. Prix à l’unité.
  descriptionAr: بمسند للقدمين، لكونطوار بارتفاع 105 إلى 110 سم. الثمن للوحدة.
  products:
    - name: Tabouret de bar en bois
      nameAr: كرسي بار عال خشبي
      brand: Cèdre & Fer
      model: Comptoir-B
      specs:
        - [Usage, Intérieur]
        - [Structure, Bois]
        - [Assise, Hêtre verni]
        - [Empilable, Non]
        - [Hauteur d’assise, 76 cm]
        - [Charge maximale, 120 kg]
      offers:
        - { vendor: souss-chr, priceMad: '620.00', stock: 203, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: mobilier-maamora, priceMad: '630.00', stock: 233, deliveryDays: 15, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '650.00', stock: 240, deliveryDays: 9, warrantyMonths: 12 }
    - name: Tabouret de bar en métal
      nameAr: كرسي بار عال معدني
      brand: Mirleft
      model: Dock
      specs:
        - [Usage, Intérieur]
        - [Structure, Acier]
        - [Assise, Acier laqué]
        - [Empilable, Oui]
        - [Hauteur d’assise, 76 cm]
        - [Charge maximale, 130 kg]
      offers:
        - { vendor: mobilier-maamora, priceMad: '390.00', stock: 219, deliveryDays: 8, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '400.00', stock: 233, deliveryDays: 2, warrantyMonths: 24 }
    - name: Tabouret de bar tressé
      nameAr: كرسي بار عال مضفور
      brand: Mirleft
      model: Corniche-H
      specs:
        - [Usage, Terrasse]
        - [Structure, Aluminium]
        - [Assise, Résine tressée]
        - [Empilable, Non]
        - [Hauteur d’assise, 78 cm]
        - [Charge maximale, 120 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '740.00', stock: 220, deliveryDays: 12, warrantyMonths: 24 }
        - { vendor: mobilier-maamora, priceMad: '760.00', stock: 223, deliveryDays: 8, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '770.00', stock: 190, deliveryDays: 2, warrantyMonths: 12 }
- category: tables
  picture: bistro-table
  description: 'Pied central lesté et vérins réglables : elle reste stable sur un trottoir irrégulier.'
  descriptionAr: قاعدة مركزية ثقيلة وأرجل قابلة للضبط لتبقى ثابتة على الرصيف غير المستوي.
  products:
    - name: Table bistrot ronde de terrasse 60 cm
      nameAr: طاولة مقهى مستديرة للتيراس 60 سم
      brand: Mirleft
      model: Guéridon-60
      specs:
        - [Usage, Terrasse]
        - [Structure, Fonte]
        - [Plateau, Stratifié compact]
        - [Dimensions, Diam 60 cm - Haut 73 cm]
        - [Empilable, Non]
        - [Poids net, 14 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '690.00', stock: 222, deliveryDays: 8, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '700.00', stock: 84, deliveryDays: 5, warrantyMonths: 12 }
    - name: Table bistrot rabattable de terrasse 70 cm
      nameAr: طاولة مقهى للتيراس قابلة للطي 70 سم
      brand: Mirleft
      model: Guéridon-70R
      specs:
        - [Usage, Terrasse]
        - [Structure, Aluminium]
        - [Plateau, Stratifié compact]
        - [Dimensions, Diam 70 cm - Haut 73 cm]
        - [Empilable, Non]
        - [Poids net, 11 kg]
      offers:
        - { vendor: mobilier-maamora, priceMad: '860.00', stock: 92, deliveryDays: 9, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '880.00', stock: 75, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '890.00', stock: 0, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '920.00', stock: 140, deliveryDays: 6, warrantyMonths: 24 }
    - name: Table bistrot en zellige 60 cm
      nameAr: طاولة مقهى من الزليج 60 سم
      brand: Cèdre & Fer
      model: Zellige-60
      specs:
        - [Usage, Terrasse]
        - [Structure, Acier]
        - [Plateau, Zellige de Fès]
        - [Dimensions, Diam 60 cm - Haut 73 cm]
        - [Empilable, Non]
        - [Poids net, 24 kg]
      offers:
        - { vendor: mobilier-maamora, priceMad: '1150.00', stock: 16, deliveryDays: 7, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '1200.00', stock: 16, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '1230.00', stock: 29, deliveryDays: 5, warrantyMonths: 24 }
    - name: Table bistrot en marbre 60 cm
      nameAr: طاولة مقهى من الرخام 60 سم
      brand: Cèdre & Fer
      model: Marbre-60
      specs:
        - [Usage, Intérieur]
        - [Structure, Fonte]
        - [Plateau, Marbre blanc]
        - [Dimensions, Diam 60 cm - Haut 73 cm]
        - [Empilable, Non]
        - [Poids net, 27 kg]
      offers:
        - { vendor: mobilier-maamora, priceMad: '1390.00', stock: 27, deliveryDays: 13, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '1450.00', stock: 0, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '1470.00', stock: 17, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '1490.00', stock: 1, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '1550.00', stock: 15, deliveryDays: 4, warrantyMonths: 24 }
- category: tables
  picture: dining-table
  description: Plateau résistant aux taches et aux plats chauds. Les tables s’accolent pour recevoir un groupe.
  descriptionAr: سطح يقاوم البقع والأطباق الساخنة. يمكن ضم الطاولات لاستقبال المجموعات.
  products:
    - name: Table de restaurant carrée 70 × 70 cm
      nameAr: طاولة مطعم مربعة 70×70 سم
      brand: Cèdre & Fer
      model: Salle-70
      specs:
        - [Usage, Intérieur]
        - [Structure, Bois]
        - [Plateau, Stratifié chêne]
        - [Couverts, '2']
        - [Dimensions, L70xP70xH75 cm]
        - [Empilable, Non]
        - [Poids net, 15 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '980.00', stock: 54, deliveryDays: 10, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '1010.00', stock: 3, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: mobilier-maamora, priceMad: '1030.00', stock: 73, deliveryDays: 15, warrantyMonths: 24 }
    - name: Table de restaurant 120 × 70 cm
      nameAr: طاولة مطعم 120×70 سم
      brand: Cèdre & Fer
      model: Salle-120
      specs:
        - [Usage, Intérieur]
        - [Structure, Bois]
        - [Plateau, Stratifié chêne]
        - [Couverts, '4']
        - [Dimensions, L120xP70xH75 cm]
        - [Empilable, Non]
        - [Poids net, 24 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '1590.00', stock: 22, deliveryDays: 12, warrantyMonths: 24 }
        - { vendor: mobilier-maamora, priceMad: '1640.00', stock: 7, deliveryDays: 15, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '1670.00', stock: 19, deliveryDays: 6, warrantyMonths: 12 }
    - name: Table de restaurant en noyer 180 × 90 cm
      nameAr: طاولة مطعم من خشب الجوز 180×90 سم
      brand: Cèdre & Fer
      model: Noyer-180
      specs:
        - [Usage, Intérieur]
        - [Structure, Bois]
        - [Plateau, Noyer massif]
        - [Couverts, '6']
        - [Dimensions, L180xP90xH76 cm]
        - [Empilable, Non]
        - [Poids net, 48 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '4200.00', stock: 29, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '4300.00', stock: 30, deliveryDays: 10, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '4500.00', stock: 13, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: mobilier-maamora, priceMad: '4550.00', stock: 19, deliveryDays: 7, warrantyMonths: 12 }
    - name: Table de restaurant pour terrasse 120 × 80 cm
      nameAr: طاولة مطعم للتيراس 120×80 سم
      brand: Mirleft
      model: Patio-120
      specs:
        - [Usage, Terrasse]
        - [Structure, Aluminium]
        - [Plateau, Lattes aluminium]
        - [Couverts, '4']
        - [Dimensions (L x P x H), 1 200 x 800 x 740 mm]
        - [Empilable, Non]
        - [Poids net, 14 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '1850.00', stock: 28, deliveryDays: 10, warrantyMonths: 12 }
        - { vendor: mobilier-maamora, priceMad: '1870.00', stock: 17, deliveryDays: 11, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '1930.00', stock: 19, deliveryDays: 5, warrantyMonths: 24 }
    - name: Table de restaurant 160 × 80 cm
      nameAr: طاولة مطعم 160×80 سم
      brand: Cèdre & Fer
      model: Salle-160
      specs:
        - [Usage, Intérieur]
        - [Structure, Bois]
        - [Plateau, Stratifié chêne]
        - [Couverts, '6']
        - [Dimensions, L160xP80xH75 cm]
        - [Empilable, Non]
        - [Poids net, 33 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '2150.00', stock: 28, deliveryDays: 10, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '2230.00', stock: 0, deliveryDays: 4, warrantyMonths: 24 }
- category: banquettes
  picture: bench-seat
  description: Mousse haute densité et revêtement lavable. Les modules s’alignent le long d’un mur ou dos à dos.
  descriptionAr: إسفنج عالي الكثافة وغلاف قابل للغسل. تصف الوحدات على طول الجدار أو ظهرا لظهر.
  products:
    - name: Banquette 2 places en similicuir
      nameAr: أريكة بمقعدين من الجلد الصناعي
      brand: Cèdre & Fer
      model: Brasserie-120
      specs:
        - [Usage, Intérieur]
        - [Structure, Bois]
        - [Revêtement, Similicuir]
        - [Places, '2']
        - [Hauteur d’assise, 46 cm]
        - [Empilable, Non]
        - [Dimensions, L120xP60xH95 cm]
      offers:
        - { vendor: saiss-equipement, priceMad: '2600.00', stock: 14, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: mobilier-maamora, priceMad: '2670.00', stock: 17, deliveryDays: 11, warrantyMonths: 24 }
    - name: Banquette capitonnée 3 places
      nameAr: أريكة منجدة بثلاثة مقاعد
      brand: Cèdre & Fer
      model: Brasserie-180
      specs:
        - [Usage, Intérieur]
        - [Structure, Bois]
        - [Revêtement, Velours antitache]
        - [Places, '3']
        - [Hauteur d’assise, 46 cm]
        - [Empilable, Non]
        - [Dimensions, L180xP62xH100 cm]
      offers:
        - { vendor: souss-chr, priceMad: '3900.00', stock: 7, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '4050.00', stock: 27, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: mobilier-maamora, priceMad: '4150.00', stock: 16, deliveryDays: 14, warrantyMonths: 24 }
    - name: Banquette marocaine 200 cm
      nameAr: أريكة مغربية (سداري) 200 سم
      brand: Cèdre & Fer
      model: Sedari-200
      specs:
        - [Usage, Intérieur]
        - [Structure, Bois]
        - [Revêtement, Tissu déhoussable]
        - [Places, '3']
        - [Hauteur d’assise, 45 cm]
        - [Empilable, Non]
        - [Dimensions, L200xP70xH85 cm]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '3400.00', stock: 18, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '3450.00', stock: 19, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '3500.00', stock: 19, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '3600.00', stock: 10, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '3650.00', stock: 18, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: mobilier-maamora, priceMad: '3750.00', stock: 22, deliveryDays: 13, warrantyMonths: 12 }
- category: exterieur
  picture: parasol
  description: Toile déperlante traitée contre les UV. À refermer par grand vent ; le pied est compris.
  descriptionAr: قماش مقاوم للماء وللأشعة فوق البنفسجية. تغلق عند اشتداد الريح، والقاعدة مشمولة.
  products:
    - name: Parasol rond 3 m
      nameAr: مظلة شمسية دائرية 3 أمتار
      brand: Mirleft
      model: Ombra-300
      specs:
        - [Usage, Terrasse]
        - [Structure, Aluminium]
        - [Taille de la toile, Ø 3 m]
        - [Toile, Polyester 250 g/m²]
        - [Ouverture, Manivelle]
        - [Hauteur, 255 cm]
        - [Poids net, 28 kg]
      offers:
        - { vendor: mobilier-maamora, priceMad: '1450.00', stock: 11, deliveryDays: 11, warrantyMonths: 12 }
    - name: Parasol carré 3 × 3 m
      nameAr: مظلة شمسية مربعة 3×3 أمتار
      brand: Mirleft
      model: Ombra-33
      specs:
        - [Usage, Terrasse]
        - [Structure, Aluminium]
        - [Taille de la toile, 3 x 3 m]
        - [Toile, Acrylique 300 g/m²]
        - [Ouverture, Poulie]
        - [Hauteur, 280 cm]
        - [Poids net, 46 kg]
      offers:
        - { vendor: mobilier-maamora, priceMad: '2900.00', stock: 21, deliveryDays: 14, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '2960.00', stock: 19, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '3080.00', stock: 6, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '3210.00', stock: 25, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '3330.00', stock: 0, deliveryDays: 6, warrantyMonths: 12 }
    - name: Parasol carré 4 × 4 m renforcé
      nameAr: مظلة شمسية مربعة مقواة 4×4 أمتار
      brand: Mirleft
      model: Ombra-44
      specs:
        - [Usage, Terrasse]
        - [Structure, Aluminium]
        - [Taille de la toile, 4 x 4 m]
        - [Toile, Acrylique 320 g/m²]
        - [Ouverture, Manivelle]
        - [Hauteur, 330 cm]
        - [Poids net, 92 kg]
      offers:
        - { vendor: mobilier-maamora, priceMad: '6800.00', stock: 11, deliveryDays: 11, warrantyMonths: 12 }
- category: exterieur
  picture: patio-heater
  description: Prolonge le service en terrasse les soirs d’hiver. S’éteint en cas de basculement ; à n’utiliser qu’en plein air.
  descriptionAr: تتيح استغلال التيراس في ليالي الشتاء. تنطفئ عند الميلان، وتستعمل في الهواء الطلق فقط.
  products:
    - name: Chauffage de terrasse à gaz en acier laqué
      nameAr: مدفأة تيراس بالغاز من الفولاذ المطلي
      brand: Mirleft
      model: Braise-13
      specs:
        - [Usage, Terrasse]
        - [Structure, Acier]
        - [Type de gaz, Butane / propane]
        - [Puissance gaz, 13 kW]
        - [Surface chauffée, 20 m²]
        - [Hauteur, 220 cm]
        - [Poids net, 16 kg]
      offers:
        - { vendor: souss-chr, priceMad: '1890.00', stock: 23, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '1940.00', stock: 18, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '1990.00', stock: 13, deliveryDays: 5, warrantyMonths: 24 }
    - name: Chauffage de terrasse à gaz en inox
      nameAr: مدفأة تيراس بالغاز من الإينوكس
      brand: Mirleft
      model: Braise-14X
      specs:
        - [Usage, Terrasse]
        - [Structure, Inox]
        - [Type de gaz, Butane / propane]
        - [Puissance gaz, 14 kW]
        - [Surface chauffée, 25 m²]
        - [Hauteur, 225 cm]
        - [Poids net, 18 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '2750.00', stock: 20, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '2840.00', stock: 11, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '2890.00', stock: 13, deliveryDays: 3, warrantyMonths: 12 }
- category: mobilier-inox
  picture: work-table
  description: Dessus renforcé, étagère basse et pieds réglables, pour la préparation et le dressage.
  descriptionAr: سطح مقوى ورف سفلي وأرجل قابلة للضبط للتحضير وتزيين الأطباق.
  products:
    - name: Table de travail inox 100 × 60 cm
      nameAr: طاولة عمل إينوكس 100×60 سم
      brand: Sebou Inox
      model: TT-106
      specs:
        - [Usage, Intérieur]
        - [Structure, Inox AISI 304]
        - [Dimensions (L x P x H), 1 000 x 600 x 850 mm]
        - [Dosseret, Non]
        - [Charge maximale, 120 kg]
        - [Poids net, 21 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '1450.00', stock: 30, deliveryDays: 1, warrantyMonths: 24 }
        - { vendor: oriental-inox, priceMad: '1470.00', stock: 21, deliveryDays: 9, warrantyMonths: 12 }
    - name: Table de travail inox adossée 120 × 70 cm
      nameAr: طاولة عمل إينوكس حائطية 120×70 سم
      brand: Sebou Inox
      model: TT-127
      specs:
        - [Usage, Intérieur]
        - [Structure, Inox AISI 304]
        - [Dimensions (L x P x H), 1 200 x 700 x 850 mm]
        - [Dosseret, Oui]
        - [Charge maximale, 150 kg]
        - [Poids net, 28 kg]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '1890.00', stock: 17, deliveryDays: 7, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '1940.00', stock: 5, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '2020.00', stock: 14, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: oriental-inox, priceMad: '2060.00', stock: 1, deliveryDays: 9, warrantyMonths: 24 }
    - name: Table de travail inox adossée 160 × 70 cm
      nameAr: طاولة عمل إينوكس حائطية 160×70 سم
      brand: Sebou Inox
      model: TT-167
      specs:
        - [Usage, Intérieur]
        - [Structure, Inox AISI 304]
        - [Dimensions (L x P x H), 1 600 x 700 x 850 mm]
        - [Dosseret, Oui]
        - [Charge maximale, 180 kg]
        - [Poids net, 36 kg]
      offers:
        - { vendor: souss-chr, priceMad: '2450.00', stock: 19, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '2490.00', stock: 17, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '2540.00', stock: 27, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '2570.00', stock: 2, deliveryDays: 4, warrantyMonths: 12 }
    - name: Table de travail inox centrale 200 × 70 cm
      nameAr: طاولة عمل إينوكس وسطية 200×70 سم
      brand: Sebou Inox
      model: TT-207
      specs:
        - [Usage, Intérieur]
        - [Structure, Inox AISI 304]
        - [Dimensions (L x P x H), 2 000 x 700 x 850 mm]
        - [Dosseret, Non]
        - [Charge maximale, 200 kg]
        - [Poids net, 44 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '2990.00', stock: 10, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '3060.00', stock: 1, deliveryDays: 5, warrantyMonths: 24 }
- category: mobilier-inox
  picture: shelving
  description: Niveaux réglables pour l’économat, la plonge ou la chambre froide. Montage sans outil.
  descriptionAr: رفوف قابلة للتعديل للمخزن أو ركن الغسيل أو غرفة التبريد. تركب دون أدوات.
  products:
    - name: Étagère de stockage chromée 90 cm
      nameAr: رفوف تخزين مطلية بالكروم 90 سم
      brand: Tazekka
      model: WS-90
      specs:
        - [Usage, Intérieur]
        - [Structure, Acier chromé]
        - [Tablettes, '4']
        - [Dim. (LxPxH), 900*450*1800mm]
        - [Charge par tablette, 80 kg]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '690.00', stock: 47, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: oriental-inox, priceMad: '700.00', stock: 126, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '710.00', stock: 175, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '720.00', stock: 50, deliveryDays: 3, warrantyMonths: 12 }
    - name: Étagère de stockage inox 120 cm
      nameAr: رفوف تخزين إينوكس 120 سم
      brand: Sebou Inox
      model: ET-120
      specs:
        - [Usage, Intérieur]
        - [Structure, Inox AISI 304]
        - [Tablettes, '4']
        - [Dimensions (L x P x H), 1 200 x 500 x 1 800 mm]
        - [Charge par tablette, 100 kg]
      offers:
        - { vendor: souss-chr, priceMad: '2150.00', stock: 14, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '2210.00', stock: 30, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '2270.00', stock: 30, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: oriental-inox, priceMad: '2360.00', stock: 1, deliveryDays: 6, warrantyMonths: 24 }
    - name: Étagère de stockage inox 160 cm
      nameAr: رفوف تخزين إينوكس 160 سم
      brand: Sebou Inox
      model: ET-160
      specs:
        - [Usage, Intérieur]
        - [Structure, Inox AISI 304]
        - [Tablettes, '4']
        - [Dimensions (L x P x H), 1 600 x 500 x 1 800 mm]
        - [Charge par tablette, 120 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '2750.00', stock: 5, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '2790.00', stock: 9, deliveryDays: 6, warrantyMonths: 12 }
- category: mobilier-inox
  picture: service-trolley
  description: Quatre roues pivotantes, dont deux à frein, pour débarrasser la salle ou servir en chambre.
  descriptionAr: أربع عجلات دوارة، اثنتان بفرامل، لجمع الأواني أو لخدمة الغرف.
  products:
    - name: Chariot de service inox 2 plateaux
      nameAr: عربة تقديم إينوكس بطبقتين
      brand: Sebou Inox
      model: CS-2
      specs:
        - [Usage, Intérieur]
        - [Structure, Inox]
        - [Plateaux, '2']
        - [Dimensions (L x P x H), 850 x 450 x 900 mm]
        - [Charge maximale, 80 kg]
        - [Poids net, 9 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '890.00', stock: 199, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: oriental-inox, priceMad: '900.00', stock: 66, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '910.00', stock: 218, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '940.00', stock: 225, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '970.00', stock: 79, deliveryDays: 8, warrantyMonths: 12 }
    - name: Chariot de service inox 3 plateaux
      nameAr: عربة تقديم إينوكس بثلاث طبقات
      brand: Sebou Inox
      model: CS-3
      specs:
        - [Usage, Intérieur]
        - [Structure, Inox]
        - [Plateaux, '3']
        - [Dimensions (L x P x H), 950 x 550 x 940 mm]
        - [Charge maximale, 120 kg]
        - [Poids net, 13 kg]
      offers:
        - { vendor: oriental-inox, priceMad: '1190.00', stock: 23, deliveryDays: 7, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '1220.00', stock: 9, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '1270.00', stock: 25, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '1320.00', stock: 16, deliveryDays: 4, warrantyMonths: 12 }
