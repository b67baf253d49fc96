- category: fours-mixtes
  picture: combi-oven
  description: 'Cuit à l’air chaud, à la vapeur ou aux deux à la fois : rôtis, poissons, légumes et viennoiseries dans un seul appareil. À installer sous une hotte, avec une eau adoucie.'
  descriptionAr: 'يطهو بالهواء الساخن أو بالبخار أو بهما معا: لحوم وأسماك وخضر ومعجنات في جهاز واحد. يركب تحت شفاط ويزود بماء معالج.'
  products:
    - name: Four mixte 6 niveaux GN 2/3
      nameAr: فرن مختلط 6 مستويات GN 2/3
      brand: Ourika
      model: FM-623
      description: Un vrai four mixte sur une simple prise de 16 A, assez étroit pour passer une porte de médina. Six niveaux GN 2/3 couvrent 30 à 50 repas par service. Prévoir une arrivée d’eau adoucie et une évacuation.
      specs:
        - [Capacité, 6 x GN 2/3]
        - [Production de vapeur, Injection directe]
        - [Température, 30 à 260 °C]
        - [Sonde à cœur, Oui]
        - [Commande, 'Digitale, 99 programmes']
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, '3,4 kW']
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 655 x 620 x 595 mm]
        - [Poids net, 58 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '28900.00', stock: 5, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '29400.00', stock: 8, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '29900.00', stock: 3, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '30250.00', stock: 3, deliveryDays: 8, warrantyMonths: 18 }
    - name: Four mixte compact 4 niveaux
      nameAr: فرن مختلط مدمج 4 مستويات
      brand: Saghro
      model: C4-V
      specs:
        - [Largeur, 600 mm]
        - [Profondeur, 660 mm]
        - [Hauteur, 530 mm]
        - [Poids net (kg), '44']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '3000']
        - [Raccordement, Prise 16 A]
        - [Capacité, 4 x GN 2/3]
        - [Vapeur, Injection]
        - [Plage de température, de 50 à 270 °C]
        - [Autonettoyant, Non]
        - [Sonde à cœur, Non]
        - [Commande, Manuelle]
        - [Arrivée d’eau, 3/4"]
        - [Vidange, Ø 40 mm]
        - [Matière, Inox AISI 304]
      offers:
        - { vendor: saiss-equipement, priceMad: '17250.00', stock: 6, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '17900.00', stock: 9, deliveryDays: 2, warrantyMonths: 12 }
    - name: Four mixte 5 niveaux à injection
      nameAr: فرن مختلط 5 مستويات بحقن البخار
      brand: Saghro
      model: C5-D
      specs:
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '3200']
        - [Raccordement, Prise 16 A]
        - [Capacité, 5 x GN 2/3]
        - [Vapeur, Injection]
        - [Plage de température, de 50 à 270 °C]
        - [Autonettoyant, Non]
        - [Sonde à cœur, En option]
        - [Commande, Digitale]
        - [Arrivée d’eau, 3/4"]
        - [Vidange, Ø 40 mm]
        - [Matière, Inox AISI 304]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '21900.00', stock: 4, deliveryDays: 4, warrantyMonths: 12 }
    - name: Four mixte 5 niveaux GN 2/3 digital
      nameAr: فرن مختلط رقمي 5 مستويات GN 2/3
      brand: Toubkal
      model: TX-523
      specs:
        - [Source d’énergie, Électrique]
        - [Alimentation électrique, 230V 1PH 15A]
        - [Puissance, 3.3 KW]
        - [Capacité, 5 x GN 2/3]
        - [Type de vapeur, Injection]
        - [Température, 40/280°C]
        - [Nettoyage automatique, Non]
        - [Sonde à cœur, Oui]
        - [Commande, Digitale]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Construction, Inox AISI 304]
        - [Dimensions, L64xP70xH62 cm]
        - [Poids, 54 Kg]
        - [Dimensions emballé (L x P x H), 0.71 × 0.77 × 0.77 m]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '24600.00', stock: 6, deliveryDays: 11, warrantyMonths: 18 }
        - { vendor: anfa-cuisines-pro, priceMad: '25500.00', stock: 7, deliveryDays: 3, warrantyMonths: 18 }
    - name: Four mixte étroit 4 niveaux GN 1/1
      nameAr: فرن مختلط ضيق 4 مستويات GN 1/1
      brand: Ourika
      model: FM-411S
      specs:
        - [Capacité, 4 x GN 1/1]
        - [Production de vapeur, Injection directe]
        - [Température, 30 à 260 °C]
        - [Lavage automatique, Non]
        - [Sonde à cœur, Oui]
        - [Commande, 'Digitale, 99 programmes']
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, '3,5 kW']
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 520 x 800 x 600 mm]
        - [Poids net, 56 kg]
      offers:
        - { vendor: souss-chr, priceMad: '26400.00', stock: 11, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '27500.00', stock: 11, deliveryDays: 3, warrantyMonths: 12 }
    - name: Four mixte 6 niveaux GN 1/1
      nameAr: فرن مختلط 6 مستويات GN 1/1
      brand: Toubkal
      model: TX-611M
      specs:
        - [Source d’énergie, Électrique]
        - [Alimentation électrique, 230V 1PH 23A]
        - [Puissance, 5.3 KW]
        - [Capacité, 6 x GN 1/1]
        - [Type de vapeur, Injection]
        - [Température, 40/280°C]
        - [Nettoyage automatique, Oui]
        - [Sonde à cœur, Oui]
        - [Commande, Digitale]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Construction, Inox AISI 304]
        - [Dimensions, 'L85xP77,5xH74 cm']
        - [Poids, 99 Kg]
        - [Dimensions emballé (L x P x H), 0.92 × 0.84 × 0.89 m]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '36400.00', stock: 4, deliveryDays: 9, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '37200.00', stock: 3, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '37900.00', stock: 6, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '36900.00', stock: 2, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '38500.00', stock: 0, deliveryDays: 6, warrantyMonths: 12 }
    - name: Four mixte 5 niveaux GN 1/1 manuel
      nameAr: فرن مختلط يدوي 5 مستويات GN 1/1
      brand: Tazekka
      model: EC-511
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 5000W]
        - [Capacité, 5 x GN 1/1]
        - [Vapeur, Injection]
        - [Température, 50~250°C]
        - [Commande, Manuelle]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Matière, Inox AISI 304]
        - [Dim. (LxPxH), 750*730*660mm]
        - [Poids, 62kg]
        - [Dimensions emballé (L x P x H), 0.82 × 0.80 × 0.81 m]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '19800.00', stock: 5, deliveryDays: 7, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '20400.00', stock: 8, deliveryDays: 2, warrantyMonths: 6 }
    - name: Four mixte 7 niveaux GN 1/1
      nameAr: فرن مختلط 7 مستويات GN 1/1
      brand: Ourika
      model: FM-711
      specs:
        - [Capacité, 7 x GN 1/1]
        - [Production de vapeur, Injection directe]
        - [Température, 30 à 280 °C]
        - [Lavage automatique, Oui]
        - [Sonde à cœur, Oui]
        - [Commande, Écran tactile 7 pouces]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Matériau, Inox AISI 304]
        - [Énergie, Électrique]
        - [Alimentation, 400 V triphasé]
        - [Puissance électrique, '10,5 kW']
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 780 x 850 x 840 mm]
        - [Poids net, 104 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '47500.00', stock: 4, deliveryDays: 1, warrantyMonths: 12 }
    - name: Four mixte 10 niveaux GN 1/1 à chaudière
      nameAr: فرن مختلط 10 مستويات GN 1/1 بمرجل
      brand: Ourika
      model: FM-1011X
      description: 'Le four des cuisines d’hôtel et des traiteurs : sa chaudière donne une vapeur dense dès 30 °C, la sonde à six points conduit la cuisson et le lavage se fait seul la nuit. Demande une ligne triphasée de 32 A, une eau adoucie et une hotte.'
      specs:
        - [Capacité, 10 x GN 1/1]
        - [Espacement des niveaux, 68 mm]
        - [Charge maximale par niveau, '4,5 kg']
        - [Repas par service, 80 à 150]
        - [Production de vapeur, Chaudière]
        - [Température, 30 à 300 °C]
        - [Cuisson vapeur, 30 à 130 °C]
        - [Cuisson mixte, 30 à 300 °C]
        - [Modes de cuisson, 'Convection, vapeur, mixte, basse température, remise en température']
        - [Réglage de l’humidité, Par pas de 10 %]
        - [Sonde à cœur, Oui]
        - [Points de mesure de la sonde, '6']
        - [Cuisson Delta T, Oui]
        - [Préchauffage automatique, Oui]
        - [Refroidissement rapide, Oui]
        - [Vitesses de ventilation, '5']
        - [Inversion du ventilateur, Oui]
        - [Commande, Écran tactile 10 pouces]
        - [Programmes, '500, de 12 étapes chacun']
        - [Langues de l’écran, 'Français, arabe, anglais, espagnol']
        - [Départ différé, Jusqu’à 24 h]
        - [Relevés HACCP, Export par USB]
        - [Connexion réseau, Wi-Fi et Ethernet]
        - [Lavage automatique, Oui]
        - [Programmes de lavage, '4']
        - [Détartrage de la chaudière, Automatique]
        - [Douchette, 'Intégrée, à enrouleur']
        - [Énergie, Électrique]
        - [Alimentation, 400V 3N~]
        - [Fréquence, 50 Hz]
        - [Puissance électrique, '18,5 kW']
        - [Intensité, 27 A]
        - [Protection conseillée, 'Disjoncteur 32 A, différentiel 30 mA']
        - [Branchement, Câblage direct]
        - [Section du câble, 5 x 6 mm²]
        - [Arrivée d’eau, 3/4"]
        - [Pression d’eau, '1,5 à 6 bar']
        - [Dureté de l’eau conseillée, 5 à 12 °f]
        - [Évacuation, Ø 50 mm]
        - [Dimensions (L x P x H), 850 x 842 x 1 014 mm]
        - [Dimensions emballé (L x P x H), 0.95 × 0.96 × 1.22 m]
        - [Poids net, 132 kg]
        - [Poids brut, 151 kg]
        - [Dégagement latéral, 50 mm]
        - [Matériau, Inox AISI 304]
        - [Vitrage, 'Triple, ouvrant pour le nettoyage']
        - [Sens d’ouverture, Charnières à droite]
        - [Éclairage, LED]
        - [Indice de protection, IPX5]
        - [Niveau sonore, 58 dB(A)]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '94500.00', stock: 2, deliveryDays: 10, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '96900.00', stock: 3, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '95800.00', stock: 2, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '97500.00', stock: 1, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '99000.00', stock: 0, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '98200.00', stock: 1, deliveryDays: 5, warrantyMonths: 12 }
    - name: Four mixte pâtissier 10 niveaux 600 × 400
      nameAr: فرن مختلط للحلويات 10 مستويات 600×400
      brand: Saghro
      model: C10-P
      specs:
        - [Largeur, 860 mm]
        - [Profondeur, 950 mm]
        - [Hauteur, 1160 mm]
        - [Poids net (kg), '128']
        - [Energie, Électrique]
        - [Tension, 400V 3N~ 50Hz]
        - [Puissance (W), '15800']
        - [Raccordement, Câblage direct]
        - [Capacité, 10 × EN 600×400 mm]
        - [Vapeur, Injection]
        - [Plage de température, de 50 à 270 °C]
        - [Autonettoyant, Oui]
        - [Sonde à cœur, En option]
        - [Commande, Digitale]
        - [Arrivée d’eau, 3/4"]
        - [Vidange, Ø 40 mm]
        - [Matière, Inox AISI 304]
      offers:
        - { vendor: saiss-equipement, priceMad: '58900.00', stock: 4, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '60300.00', stock: 4, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: souss-chr, priceMad: '62400.00', stock: 3, deliveryDays: 5, warrantyMonths: 24 }
    - name: Four mixte gaz 6 niveaux GN 1/1
      nameAr: فرن مختلط بالغاز 6 مستويات GN 1/1
      brand: Toubkal
      model: TX-611G
      specs:
        - [Source d’énergie, Gaz]
        - [Type de gaz, 'GPL (butane, propane)']
        - [Puissance gaz, 13 kW]
        - [Consommation de gaz, '1,02 kg/h']
        - [Alimentation électrique, 230V 1PH]
        - [Puissance électrique, 600 W]
        - [Capacité, 6 x GN 1/1]
        - [Type de vapeur, Injection]
        - [Température, 40/280°C]
        - [Nettoyage automatique, Oui]
        - [Sonde à cœur, Oui]
        - [Commande, Digitale]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Construction, Inox AISI 304]
        - [Dimensions, L86xP82xH84 cm]
        - [Poids, 118 Kg]
      offers:
        - { vendor: detroit-horeca, priceMad: '52800.00', stock: 1, deliveryDays: 8, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '53600.00', stock: 2, deliveryDays: 2, warrantyMonths: 18 }
        - { vendor: comptoir-chaouia-chr, priceMad: '55500.00', stock: 2, deliveryDays: 10, warrantyMonths: 12, cities: [casablanca, mohammedia, rabat, settat] }
    - name: Four mixte gaz 10 niveaux GN 1/1
      nameAr: فرن مختلط بالغاز 10 مستويات GN 1/1
      brand: Ourika
      model: FM-1011G
      specs:
        - [Capacité, 10 x GN 1/1]
        - [Production de vapeur, Injection directe]
        - [Température, 30 à 300 °C]
        - [Lavage automatique, Oui]
        - [Sonde à cœur, Oui]
        - [Commande, Écran tactile 7 pouces]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Matériau, Inox AISI 304]
        - [Énergie, Gaz]
        - [Type de gaz, Butane / propane]
        - [Puissance gaz, 22 kW]
        - [Consommation de gaz, '1,73 kg/h']
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 900 W]
        - [Dimensions (L x P x H), 850 x 842 x 1 100 mm]
        - [Poids net, 149 kg]
      offers:
        - { vendor: souss-chr, priceMad: '78900.00', stock: 2, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '82000.00', stock: 4, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: comptoir-chaouia-chr, priceMad: '83600.00', stock: 3, deliveryDays: 10, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '85300.00', stock: 0, deliveryDays: 3, warrantyMonths: 24 }
    - name: Four mixte 10 niveaux GN 2/1 pour banquets
      nameAr: فرن مختلط للولائم 10 مستويات GN 2/1
      brand: Toubkal
      model: TX-1021
      specs:
        - [Source d’énergie, Électrique]
        - [Alimentation électrique, 400V 3PH 45A]
        - [Puissance, 31 KW]
        - [Capacité, 10 x GN 2/1]
        - [Type de vapeur, Chaudière]
        - [Température, 40/300°C]
        - [Nettoyage automatique, Oui]
        - [Sonde à cœur, Oui]
        - [Commande, Écran tactile]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Construction, Inox AISI 304]
        - [Dimensions, L107xP104xH106 cm]
        - [Poids, 178 Kg]
        - [Dimensions emballé (L x P x H), 1.14 × 1.11 × 1.21 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '118000.00', stock: 4, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '122400.00', stock: 0, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '125300.00', stock: 1, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '127400.00', stock: 3, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '130400.00', stock: 3, deliveryDays: 6, warrantyMonths: 24 }
    - name: Four mixte 6 niveaux GN 1/1 bitension
      nameAr: فرن مختلط 6 مستويات GN 1/1 ثنائي الجهد
      brand: Tazekka
      model: EC-611B
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V / 380V]
        - [Puissance, 6500W]
        - [Capacité, 6 x GN 1/1]
        - [Vapeur, Injection]
        - [Température, 50~250°C]
        - [Lavage automatique, Non]
        - [Commande, Manuelle]
        - [Arrivée d’eau, 3/4"]
        - [Évacuation, Ø 40 mm]
        - [Matière, Inox AISI 304]
        - [Dimensions, 800*760*750]
        - [Poids, 78kg]
        - [Dimensions emballé (L x P x H), 0.87 × 0.83 × 0.90 m]
      offers:
        - { vendor: oriental-inox, priceMad: '27500.00', stock: 1, deliveryDays: 9, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '28700.00', stock: 5, deliveryDays: 1, warrantyMonths: 6 }
        - { vendor: anfa-cuisines-pro, priceMad: '29400.00', stock: 11, deliveryDays: 3, warrantyMonths: 6 }
        - { vendor: haouz-pro-cuisine, priceMad: '30600.00', stock: 11, deliveryDays: 3, warrantyMonths: 12 }
- category: fours-a-convection
  picture: convection-oven
  description: La chaleur tournante dore de façon régulière croissants, feuilletés, gratins et cornes de gazelle. Porte à double vitrage et minuterie sonore.
  descriptionAr: يوزع الهواء الساخن بانتظام لتحمير الكرواسون والمورقات والغراتان وكعب الغزال. باب بزجاج مزدوج ومؤقت صوتي.
  products:
    - name: Four à convection 4 plaques 435 × 315
      nameAr: فرن بالهواء الساخن 4 صوان 435×315
      brand: Tazekka
      model: CV-4A
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 2670W]
        - [Capacité, 4 plaques 435 x 315 mm]
        - [Température, 50~300°C]
        - [Humidificateur, Non]
        - [Ventilateurs, '2']
        - [Minuterie, 0 à 120 min]
        - [Matière, Inox]
        - [Dim. (LxPxH), 595*570*570mm]
        - [Poids, 36kg]
        - [Dimensions emballé (L x P x H), 0.67 × 0.64 × 0.63 m]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '4900.00', stock: 18, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '5000.00', stock: 0, deliveryDays: 3, warrantyMonths: 6 }
        - { vendor: souss-chr, priceMad: '5200.00', stock: 1, deliveryDays: 3, warrantyMonths: 6 }
        - { vendor: oriental-inox, priceMad: '5300.00', stock: 18, deliveryDays: 5, warrantyMonths: 12 }
    - name: Four à convection 4 niveaux GN 2/3
      nameAr: فرن بالهواء الساخن 4 مستويات GN 2/3
      brand: Saghro
      model: V4-23
      specs:
        - [Largeur, 590 mm]
        - [Profondeur, 620 mm]
        - [Hauteur, 540 mm]
        - [Poids net (kg), '35']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '2800']
        - [Raccordement, Prise 16 A]
        - [Capacité, 4 x GN 2/3]
        - [Plage de température, de 50 à 280 °C]
        - [Humidificateur, Non]
        - [Ventilateurs, '1']
        - [Minuterie, 0 à 120 min]
        - [Matière, Inox]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '8400.00', stock: 2, deliveryDays: 8, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '8650.00', stock: 8, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '8850.00', stock: 12, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '9200.00', stock: 4, deliveryDays: 3, warrantyMonths: 12 }
    - name: Four à convection 3 niveaux 600 × 400
      nameAr: فرن بالهواء الساخن 3 مستويات 600×400
      brand: Ourika
      model: FC-364
      specs:
        - [Capacité, 3 x 600x400]
        - [Température, 30 à 260 °C]
        - [Humidificateur, Oui]
        - [Ventilateurs, '2']
        - [Minuterie, 0 à 120 min]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, '3,3 kW']
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 790 x 720 x 450 mm]
        - [Poids net, 46 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '13900.00', stock: 2, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '14100.00', stock: 12, deliveryDays: 4, warrantyMonths: 24 }
    - name: Four à convection 4 niveaux 600 × 400 avec buée
      nameAr: فرن بالهواء الساخن 4 مستويات 600×400 مع مرطب
      brand: Ourika
      model: FC-464
      specs:
        - [Capacité, 4 x 600x400]
        - [Température, 30 à 260 °C]
        - [Humidificateur, Oui]
        - [Ventilateurs, '2']
        - [Minuterie, 0 à 120 min]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 400 V triphasé]
        - [Puissance électrique, '6,4 kW']
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 790 x 760 x 560 mm]
        - [Poids net, 57 kg]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '17800.00', stock: 3, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '18200.00', stock: 10, deliveryDays: 5, warrantyMonths: 24 }
    - name: Four à convection 10 niveaux 600 × 400
      nameAr: فرن بالهواء الساخن 10 مستويات 600×400
      brand: Toubkal
      model: TV-1064
      specs:
        - [Source d’énergie, Électrique]
        - [Alimentation électrique, 400V 3PH 21A]
        - [Puissance, 14.5 KW]
        - [Capacité, 10 × EN 600×400 mm]
        - [Température, 40/280°C]
        - [Humidificateur, Oui]
        - [Ventilateurs, '3']
        - [Minuterie, 0 à 120 min]
        - [Construction, Inox]
        - [Dimensions, L90xP95xH115 cm]
        - [Poids, 124 Kg]
        - [Dimensions emballé (L x P x H), 0.97 × 1.02 × 1.30 m]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '42500.00', stock: 4, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '43200.00', stock: 4, deliveryDays: 7, warrantyMonths: 24 }
    - name: Four à convection à gaz 5 niveaux 600 × 400
      nameAr: فرن بالهواء الساخن بالغاز 5 مستويات 600×400
      brand: Saghro
      model: V5-G
      specs:
        - [Largeur, 900 mm]
        - [Profondeur, 1050 mm]
        - [Hauteur, 780 mm]
        - [Poids net (kg), '118']
        - [Energie, Gaz]
        - [Type de gaz, Butane G30]
        - [Puissance gaz, 12 kW]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance électrique, 400 W]
        - [Capacité, 5 x 600x400]
        - [Plage de température, de 50 à 280 °C]
        - [Humidificateur, Oui]
        - [Ventilateurs, '2']
        - [Minuterie, 0 à 120 min]
        - [Matière, Inox]
      offers:
        - { vendor: saiss-equipement, priceMad: '27500.00', stock: 7, deliveryDays: 3, warrantyMonths: 24 }
- category: fours-a-pizza
  picture: pizza-oven
  description: Sole en pierre réfractaire pour une pâte saisie et croustillante. Hublot et éclairage pour surveiller la cuisson sans ouvrir.
  descriptionAr: أرضية من الحجر الحراري لعجينة مقرمشة. نافذة وإضاءة لمراقبة الطهي دون فتح الباب.
  products:
    - name: Four à pizza de comptoir 1 pizza
      nameAr: فرن بيتزا للمنضدة، بيتزا واحدة
      brand: Tazekka
      model: PZ-1
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 2000W]
        - [Nombre de chambres, '1']
        - [Nombre de pizzas, 1 pizza Ø 40 cm]
        - [Température, 50~350°C]
        - [Dimensions de la chambre (L x P x H), 415 x 415 x 120 mm]
        - [Sole, Pierre réfractaire]
        - [Matière, Façade inox]
        - [Dim. (LxPxH), 560*570*280mm]
        - [Poids, 24kg]
        - [Dimensions emballé (L x P x H), 0.63 × 0.64 × 0.34 m]
      offers:
        - { vendor: souss-chr, priceMad: '3200.00', stock: 16, deliveryDays: 7, warrantyMonths: 6 }
        - { vendor: haouz-pro-cuisine, priceMad: '3350.00', stock: 24, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '3450.00', stock: 24, deliveryDays: 4, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '3500.00', stock: 28, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '3650.00', stock: 10, deliveryDays: 6, warrantyMonths: 6, cities: [casablanca, mohammedia, rabat, settat] }
    - name: Four à pizza électrique 4 pizzas
      nameAr: فرن بيتزا كهربائي 4 بيتزات
      brand: Saghro
      model: P4-33
      specs:
        - [Largeur, 975 mm]
        - [Profondeur, 925 mm]
        - [Hauteur, 415 mm]
        - [Poids net (kg), '76']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '4700']
        - [Raccordement, Câblage direct]
        - [Nombre de chambres, '1']
        - [Nombre de pizzas, 4 pizzas Ø 33 cm]
        - [Plage de température, de 50 à 450 °C]
        - [Dimensions de la chambre (L x P x H), 660 x 660 x 140 mm]
        - [Sole, Pierre réfractaire]
        - [Matière, Façade inox]
      offers:
        - { vendor: detroit-horeca, priceMad: '10900.00', stock: 12, deliveryDays: 8, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '11200.00', stock: 4, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '11300.00', stock: 0, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '11700.00', stock: 12, deliveryDays: 3, warrantyMonths: 18 }
        - { vendor: oriental-inox, priceMad: '12100.00', stock: 6, deliveryDays: 5, warrantyMonths: 18 }
        - { vendor: comptoir-chaouia-chr, priceMad: '12400.00', stock: 0, deliveryDays: 9, warrantyMonths: 12 }
    - name: Four à pizza électrique double 2 × 4 pizzas
      nameAr: فرن بيتزا كهربائي بطابقين 8 بيتزات
      brand: Saghro
      model: P44-33
      specs:
        - [Largeur, 975 mm]
        - [Profondeur, 925 mm]
        - [Hauteur, 745 mm]
        - [Poids net (kg), '128']
        - [Energie, Électrique]
        - [Tension, 400V 3N~ 50Hz]
        - [Puissance (W), '9400']
        - [Raccordement, Câblage direct]
        - [Nombre de chambres, '2']
        - [Nombre de pizzas, 8 pizzas Ø 33 cm]
        - [Plage de température, de 50 à 450 °C]
        - [Dimensions de la chambre (L x P x H), 660 x 660 x 140 mm]
        - [Sole, Pierre réfractaire]
        - [Matière, Façade inox]
      offers:
        - { vendor: souss-chr, priceMad: '17900.00', stock: 0, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '18600.00', stock: 6, deliveryDays: 10, warrantyMonths: 12, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: anfa-cuisines-pro, priceMad: '19200.00', stock: 3, deliveryDays: 5, warrantyMonths: 18 }
        - { vendor: haouz-pro-cuisine, priceMad: '19900.00', stock: 7, deliveryDays: 6, warrantyMonths: 18 }
        - { vendor: detroit-horeca, priceMad: '20300.00', stock: 3, deliveryDays: 6, warrantyMonths: 18 }
    - name: Four à pizza électrique double 2 × 6 pizzas
      nameAr: فرن بيتزا كهربائي بطابقين 12 بيتزا
      brand: Ourika
      model: FP-66
      specs:
        - [Nombre de chambres, '2']
        - [Nombre de pizzas, 12 pizzas Ø 34 cm]
        - [Température, 50 à 500 °C]
        - [Dimensions de la chambre (L x P x H), 700 x 1050 x 150 mm]
        - [Sole, Pierre réfractaire]
        - [Matériau, Façade inox]
        - [Énergie, Électrique]
        - [Alimentation, 400 V triphasé]
        - [Puissance électrique, '14,4 kW']
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 1 010 x 1 210 x 750 mm]
        - [Poids net, 190 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '26500.00', stock: 7, deliveryDays: 3, warrantyMonths: 24 }
    - name: Four à pizza à gaz 4 pizzas
      nameAr: فرن بيتزا بالغاز 4 بيتزات
      brand: Toubkal
      model: TP-4G
      specs:
        - [Source d’énergie, Gaz]
        - [Type de gaz, 'GPL (butane, propane)']
        - [Puissance gaz, 14 kW]
        - [Consommation de gaz, '1,1 kg/h']
        - [Alimentation électrique, 230V 1PH]
        - [Puissance électrique, 50 W]
        - [Nombre de chambres, '1']
        - [Nombre de pizzas, 4 pizzas Ø 30 cm]
        - [Température, 100/450°C]
        - [Dimensions de la chambre (L x P x H), 620 x 620 x 150 mm]
        - [Sole, Pierre réfractaire]
        - [Construction, Façade inox]
        - [Dimensions, L100xP93xH47 cm]
        - [Poids, 112 Kg]
        - [Dimensions emballé (L x P x H), 1.07 × 1.00 × 0.62 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '19800.00', stock: 12, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '20100.00', stock: 11, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '20800.00', stock: 11, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '21200.00', stock: 2, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: oriental-inox, priceMad: '21800.00', stock: 2, deliveryDays: 7, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '22100.00', stock: 7, deliveryDays: 8, warrantyMonths: 12 }
    - name: Four à pizza à gaz 9 pizzas
      nameAr: فرن بيتزا بالغاز 9 بيتزات
      brand: Toubkal
      model: TP-9G
      specs:
        - [Source d’énergie, Gaz]
        - [Type de gaz, 'GPL (butane, propane)']
        - [Puissance gaz, 24 kW]
        - [Consommation de gaz, '1,89 kg/h']
        - [Alimentation électrique, 230V 1PH]
        - [Puissance électrique, 50 W]
        - [Nombre de chambres, '1']
        - [Nombre de pizzas, 9 pizzas Ø 30 cm]
        - [Température, 100/450°C]
        - [Dimensions de la chambre (L x P x H), 920 x 920 x 150 mm]
        - [Sole, Pierre réfractaire]
        - [Construction, Façade inox]
        - [Dimensions, L130xP124xH47 cm]
        - [Poids, 185 Kg]
        - [Dimensions emballé (L x P x H), 1.37 × 1.31 × 0.62 m]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '31500.00', stock: 4, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '32100.00', stock: 4, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '33200.00', stock: 0, deliveryDays: 5, warrantyMonths: 24 }
    - name: Four à pizza de comptoir 2 chambres
      nameAr: فرن بيتزا للمنضدة بطابقين
      brand: Tazekka
      model: PZ-2
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 3000W]
        - [Nombre de chambres, '2']
        - [Nombre de pizzas, 2 pizzas Ø 40 cm]
        - [Température, 50~350°C]
        - [Dimensions de la chambre (L x P x H), 415 x 415 x 120 mm]
        - [Sole, Pierre réfractaire]
        - [Matière, Façade inox]
        - [Dim. (LxPxH), 560*570*440mm]
        - [Poids, 38kg]
        - [Dimensions emballé (L x P x H), 0.63 × 0.64 × 0.50 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '5200.00', stock: 6, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '5400.00', stock: 10, deliveryDays: 3, warrantyMonths: 6 }
        - { vendor: anfa-cuisines-pro, priceMad: '5600.00', stock: 10, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '5700.00', stock: 10, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '5900.00', stock: 12, deliveryDays: 10, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '6000.00', stock: 7, deliveryDays: 4, warrantyMonths: 12 }
    - name: Four à pizza électrique 6 pizzas
      nameAr: فرن بيتزا كهربائي 6 بيتزات
      brand: Ourika
      model: FP-6
      specs:
        - [Nombre de chambres, '1']
        - [Nombre de pizzas, 6 pizzas Ø 34 cm]
        - [Température, 50 à 500 °C]
        - [Dimensions de la chambre (L x P x H), 700 x 1050 x 150 mm]
        - [Sole, Pierre réfractaire]
        - [Matériau, Façade inox]
        - [Énergie, Électrique]
        - [Alimentation, 400 V triphasé]
        - [Puissance électrique, '7,2 kW']
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 1 010 x 1 210 x 420 mm]
        - [Poids net, 112 kg]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '15900.00', stock: 0, deliveryDays: 5, warrantyMonths: 18 }
        - { vendor: detroit-horeca, priceMad: '16500.00', stock: 3, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '16900.00', stock: 7, deliveryDays: 2, warrantyMonths: 24 }
- category: fours-a-sole
  picture: deck-oven
  description: Pour le pain rond, la baguette et la pâtisserie. Voûte et sole se règlent séparément à chaque étage.
  descriptionAr: للخبز البلدي والباكيط والحلويات. تضبط حرارة السقف والأرضية على حدة في كل طابق.
  products:
    - name: Four à sole à gaz 1 étage
      nameAr: فرن مخبزة بالغاز، طابق واحد
      brand: Tazekka
      model: DK-12G
      specs:
        - [Energie, Gaz]
        - [Type de gaz, Butane]
        - [Puissance gaz, 8 kW]
        - [Voltage, 220V]
        - [Puissance électrique, 100 W]
        - [Nombre de niveaux, '1']
        - [Format des plaques, 600 x 400 mm]
        - [Plaques par étage, '2']
        - [Température, 50~350°C]
        - [Buée, Non]
        - [Matière, Façade inox]
        - [Dim. (LxPxH), 1330*850*600mm]
        - [Poids, 105kg]
        - [Dimensions emballé (L x P x H), 1.40 × 0.92 × 0.75 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '9800.00', stock: 12, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '10250.00', stock: 11, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '10450.00', stock: 1, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '10550.00', stock: 8, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '10700.00', stock: 6, deliveryDays: 7, warrantyMonths: 6 }
    - name: Four à sole à gaz 2 étages
      nameAr: فرن مخبزة بالغاز، طابقان
      brand: Toubkal
      model: TS-24G
      specs:
        - [Source d’énergie, Gaz]
        - [Type de gaz, 'GPL (butane, propane)']
        - [Puissance gaz, 16 kW]
        - [Consommation de gaz, '1,26 kg/h']
        - [Alimentation électrique, 230V 1PH]
        - [Puissance électrique, 200 W]
        - [Nombre de niveaux, '2']
        - [Format des plaques, 600 x 400 mm]
        - [Plaques par étage, '2']
        - [Température, 50/400°C]
        - [Buée, Non]
        - [Construction, Façade inox]
        - [Dimensions, L134xP90xH138 cm]
        - [Poids, 215 Kg]
        - [Dimensions emballé (L x P x H), 1.41 × 0.97 × 1.53 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '21500.00', stock: 5, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '22300.00', stock: 2, deliveryDays: 6, warrantyMonths: 18, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: souss-chr, priceMad: '22500.00', stock: 8, deliveryDays: 5, warrantyMonths: 12 }
    - name: Four à sole électrique 3 étages avec buée
      nameAr: فرن مخبزة كهربائي 3 طوابق مع البخار
      brand: Ourika
      model: FS-36
      specs:
        - [Nombre de niveaux, '3']
        - [Format des plaques, 600 x 400 mm]
        - [Plaques par étage, '2']
        - [Température, 50 à 350 °C]
        - [Buée, Oui]
        - [Matériau, Façade inox]
        - [Énergie, Électrique]
        - [Alimentation, 400 V triphasé]
        - [Puissance électrique, '19,8 kW']
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 1 260 x 1 050 x 1 780 mm]
        - [Poids net, 420 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '54000.00', stock: 4, deliveryDays: 9, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '56100.00', stock: 2, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '58100.00', stock: 2, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '59700.00', stock: 2, deliveryDays: 4, warrantyMonths: 24 }
    - name: Four à sole à gaz 3 étages 9 plaques
      nameAr: فرن مخبزة بالغاز 3 طوابق 9 صوان
      brand: Ourika
      model: FS-39G
      specs:
        - [Nombre de niveaux, '3']
        - [Format des plaques, 600 x 400 mm]
        - [Plaques par étage, '3']
        - [Température, 50 à 350 °C]
        - [Buée, Oui]
        - [Matériau, Façade inox]
        - [Énergie, Gaz]
        - [Type de gaz, Butane / propane]
        - [Puissance gaz, 36 kW]
        - [Consommation de gaz, '2,83 kg/h']
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 300 W]
        - [Dimensions (L x P x H), 1 760 x 1 050 x 1 800 mm]
        - [Poids net, 540 kg]
      offers:
        - { vendor: oriental-inox, priceMad: '62000.00', stock: 3, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '63400.00', stock: 4, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '64500.00', stock: 4, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '66500.00', stock: 2, deliveryDays: 3, warrantyMonths: 24 }
- category: micro-ondes
  picture: microwave
  description: Réchauffe une assiette en moins d’une minute. La sole fixe, sans plateau tournant, se nettoie d’un coup d’éponge.
  descriptionAr: يسخن الطبق في أقل من دقيقة. أرضية ثابتة دون صحن دوار، سهلة التنظيف.
  products:
    - name: Micro-ondes professionnel 25 L
      nameAr: ميكروويف مهني 25 لترا
      brand: Tazekka
      model: MW-25
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 1550W]
        - [Volume utile, 25 litres]
        - [Puissance restituée, 1000 W]
        - [Commande, Manuelle]
        - [Niveaux de puissance, '5']
        - [Matière, Inox]
        - [Dim. (LxPxH), 510*430*310mm]
        - [Poids, 15kg]
        - [Dimensions emballé (L x P x H), 0.58 × 0.50 × 0.37 m]
      offers:
        - { vendor: souss-chr, priceMad: '2450.00', stock: 7, deliveryDays: 5, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '2550.00', stock: 19, deliveryDays: 1, warrantyMonths: 6 }
        - { vendor: anfa-cuisines-pro, priceMad: '2570.00', stock: 14, deliveryDays: 3, warrantyMonths: 12 }
    - name: Micro-ondes professionnel 26 L programmable
      nameAr: ميكروويف مهني 26 لترا قابل للبرمجة
      brand: Saghro
      model: M26-D
      specs:
        - [Largeur, 520 mm]
        - [Profondeur, 440 mm]
        - [Hauteur, 312 mm]
        - [Poids net (kg), '17']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '1600']
        - [Raccordement, Prise 16 A]
        - [Volume utile, 26 litres]
        - [Puissance restituée, 1100 W]
        - [Commande, Digitale]
        - [Niveaux de puissance, '5']
        - [Matière, Inox]
      offers:
        - { vendor: souss-chr, priceMad: '4300.00', stock: 15, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '4400.00', stock: 29, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '4450.00', stock: 25, deliveryDays: 7, warrantyMonths: 12, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: anfa-cuisines-pro, priceMad: '4550.00', stock: 0, deliveryDays: 3, warrantyMonths: 12 }
    - name: Micro-ondes professionnel 34 L double magnétron
      nameAr: ميكروويف مهني 34 لترا بمولدين
      brand: Ourika
      model: MO-34
      specs:
        - [Volume utile, 34 litres]
        - [Puissance restituée, 1800 W]
        - [Commande, Digitale]
        - [Niveaux de puissance, '10']
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, '2,9 kW']
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 575 x 530 x 370 mm]
        - [Poids net, 32 kg]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '8900.00', stock: 7, deliveryDays: 8, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '9000.00', stock: 8, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '9100.00', stock: 8, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '9200.00', stock: 8, deliveryDays: 9, warrantyMonths: 24, cities: [casablanca, mohammedia, rabat, settat] }
- category: fourneaux
  picture: gas-range
  description: Grilles en fonte et brûleurs à sécurité par thermocouple, pour un service continu. À faire raccorder par un installateur qualifié.
  descriptionAr: شبكات من الحديد الزهر وشعلات بصمام أمان للعمل المتواصل. يتولى التوصيل تقني مؤهل.
  products:
    - name: Fourneau gaz 4 feux sur four
      nameAr: موقد طبخ بالغاز 4 شعلات مع فرن
      brand: Ourika
      model: FG-74
      specs:
        - [Nombre de feux, '4']
        - [Détail des brûleurs, '2 x 3,5 kW + 2 x 7 kW']
        - [Soubassement, Four gaz GN 2/1]
        - [Allumage, Veilleuse]
        - [Grilles, Fonte émaillée]
        - [Sécurité, Thermocouple]
        - [Matériau, Inox AISI 304]
        - [Énergie, Gaz]
        - [Type de gaz, Butane / propane]
        - [Puissance gaz, 27 kW]
        - [Consommation de gaz, '2,13 kg/h']
        - [Dimensions (L x P x H), 800 x 700 x 900 mm]
        - [Poids net, 98 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '13900.00', stock: 5, deliveryDays: 2, warrantyMonths: 18 }
        - { vendor: detroit-horeca, priceMad: '14200.00', stock: 1, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '14400.00', stock: 3, deliveryDays: 5, warrantyMonths: 18 }
        - { vendor: haouz-pro-cuisine, priceMad: '14800.00', stock: 0, deliveryDays: 5, warrantyMonths: 18 }
    - name: Fourneau gaz 6 feux sur four
      nameAr: موقد طبخ بالغاز 6 شعلات مع فرن
      brand: Ourika
      model: FG-76
      specs:
        - [Nombre de feux, '6']
        - [Détail des brûleurs, '3 x 3,5 kW + 3 x 7 kW']
        - [Soubassement, Four gaz GN 2/1]
        - [Allumage, Veilleuse]
        - [Grilles, Fonte émaillée]
        - [Sécurité, Thermocouple]
        - [Matériau, Inox AISI 304]
        - [Énergie, Gaz]
        - [Type de gaz, Butane / propane]
        - [Puissance gaz, '37,5 kW']
        - [Consommation de gaz, '2,95 kg/h']
        - [Dimensions (L x P x H), 1 200 x 700 x 900 mm]
        - [Poids net, 138 kg]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '19500.00', stock: 5, deliveryDays: 7, warrantyMonths: 12 }
    - name: Fourneau gaz 4 feux sur baie libre
      nameAr: موقد طبخ بالغاز 4 شعلات بقاعدة مفتوحة
      brand: Saghro
      model: G4-70
      specs:
        - [Largeur, 800 mm]
        - [Profondeur, 700 mm]
        - [Hauteur, 850 mm]
        - [Poids net (kg), '62']
        - [Energie, Gaz]
        - [Type de gaz, Butane G30]
        - [Puissance gaz, 20 kW]
        - [Brûleurs, '4']
        - [Détail des brûleurs, 2 x 4 kW + 2 x 6 kW]
        - [Soubassement, Baie libre]
        - [Allumage, Piézo]
        - [Grilles, Fonte émaillée]
        - [Sécurité, Thermocouple]
        - [Matière, Inox AISI 304]
      offers:
        - { vendor: saiss-equipement, priceMad: '8600.00', stock: 6, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: oriental-inox, priceMad: '8700.00', stock: 6, deliveryDays: 8, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '9050.00', stock: 12, deliveryDays: 4, warrantyMonths: 24 }
    - name: Fourneau gaz 4 feux série 900
      nameAr: موقد طبخ بالغاز 4 شعلات سلسلة 900
      brand: Toubkal
      model: TF-94
      specs:
        - [Source d’énergie, Gaz]
        - [Type de gaz, 'GPL (butane, propane)']
        - [Puissance gaz, 38 kW]
        - [Consommation de gaz, '2,99 kg/h']
        - [Nombre de brûleurs, '4']
        - [Détail des brûleurs, 2 x 5 kW + 2 x 10 kW]
        - [Soubassement, Four gaz GN 2/1]
        - [Allumage, Veilleuse]
        - [Grilles, Fonte émaillée]
        - [Sécurité, Thermocouple]
        - [Construction, Inox AISI 304]
        - [Dimensions, L80xP90xH90 cm]
        - [Poids, 132 Kg]
        - [Dimensions emballé (L x P x H), 0.87 × 0.97 × 1.05 m]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '22800.00', stock: 7, deliveryDays: 10, warrantyMonths: 18 }
        - { vendor: haouz-pro-cuisine, priceMad: '23500.00', stock: 2, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '23900.00', stock: 2, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '24200.00', stock: 2, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: oriental-inox, priceMad: '24900.00', stock: 2, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '25600.00', stock: 11, deliveryDays: 6, warrantyMonths: 12 }
    - name: Fourneau gaz 8 feux sur 2 fours
      nameAr: موقد طبخ بالغاز 8 شعلات مع فرنين
      brand: Toubkal
      model: TF-98
      specs:
        - [Source d’énergie, Gaz]
        - [Type de gaz, 'GPL (butane, propane)']
        - [Puissance gaz, 76 kW]
        - [Consommation de gaz, '5,98 kg/h']
        - [Nombre de brûleurs, '8']
        - [Détail des brûleurs, 4 x 5 kW + 4 x 10 kW]
        - [Soubassement, 2 fours gaz GN 2/1]
        - [Allumage, Veilleuse]
        - [Grilles, Fonte émaillée]
        - [Sécurité, Thermocouple]
        - [Construction, Inox AISI 304]
        - [Dimensions, L160xP90xH90 cm]
        - [Poids, 245 Kg]
        - [Dimensions emballé (L x P x H), 1.67 × 0.97 × 1.05 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '38500.00', stock: 3, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '39200.00', stock: 4, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '40500.00', stock: 0, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '41400.00', stock: 3, deliveryDays: 4, warrantyMonths: 12 }
    - name: Fourneau gaz 4 feux sur placard
      nameAr: موقد طبخ بالغاز 4 شعلات مع خزانة
      brand: Tazekka
      model: GR-4E
      specs:
        - [Energie, Gaz]
        - [Type de gaz, Butane]
        - [Puissance gaz, 16 kW]
        - [Feux, '4']
        - [Détail des brûleurs, 4 x 4 kW]
        - [Soubassement, Placard]
        - [Allumage, Manuel]
        - [Grilles, Fonte émaillée]
        - [Sécurité, Thermocouple]
        - [Matière, Inox AISI 304]
        - [Dimensions, 700*600*850]
        - [Poids, 48kg]
        - [Dimensions emballé (L x P x H), 0.77 × 0.67 × 1.00 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '5400.00', stock: 10, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '5550.00', stock: 9, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '5800.00', stock: 0, deliveryDays: 5, warrantyMonths: 6 }
    - name: Fourneau gaz 6 feux sur placard
      nameAr: موقد طبخ بالغاز 6 شعلات مع خزانة
      brand: Saghro
      model: G6-70N
      specs:
        - [Largeur, 1200 mm]
        - [Profondeur, 700 mm]
        - [Hauteur, 850 mm]
        - [Poids net (kg), '88']
        - [Energie, Gaz]
        - [Type de gaz, Gaz naturel G20]
        - [Puissance gaz, 30 kW]
        - [Brûleurs, '6']
        - [Détail des brûleurs, 3 x 4 kW + 3 x 6 kW]
        - [Soubassement, Placard]
        - [Allumage, Piézo]
        - [Grilles, Fonte émaillée]
        - [Sécurité, Thermocouple]
        - [Matière, Inox AISI 304]
      offers:
        - { vendor: souss-chr, priceMad: '12400.00', stock: 0, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '12600.00', stock: 3, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '12700.00', stock: 9, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '12800.00', stock: 5, deliveryDays: 10, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '13200.00', stock: 12, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '13300.00', stock: 11, deliveryDays: 3, warrantyMonths: 12 }
    - name: Fourneau gaz 2 feux sur baie libre
      nameAr: موقد طبخ بالغاز شعلتان بقاعدة مفتوحة
      brand: Saghro
      model: G2-70
      specs:
        - [Largeur, 400 mm]
        - [Profondeur, 700 mm]
        - [Hauteur, 850 mm]
        - [Poids net (kg), '36']
        - [Energie, Gaz]
        - [Type de gaz, Butane G30]
        - [Puissance gaz, 10 kW]
        - [Brûleurs, '2']
        - [Détail des brûleurs, 1 x 4 kW + 1 x 6 kW]
        - [Soubassement, Baie libre]
        - [Allumage, Piézo]
        - [Grilles, Fonte émaillée]
        - [Sécurité, Thermocouple]
        - [Matière, Inox AISI 304]
      offers:
        - { vendor: oriental-inox, priceMad: '4600.00', stock: 30, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '4750.00', stock: 7, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '4800.00', stock: 9, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '5000.00', stock: 28, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '5050.00', stock: 14, deliveryDays: 5, warrantyMonths: 24 }
    - name: Fourneau gaz 6 feux série 900
      nameAr: موقد طبخ بالغاز 6 شعلات سلسلة 900
      brand: Toubkal
      model: TF-96
      specs:
        - [Source d’énergie, Gaz]
        - [Type de gaz, 'GPL (butane, propane)']
        - [Puissance gaz, 53 kW]
        - [Consommation de gaz, '4,17 kg/h']
        - [Nombre de brûleurs, '6']
        - [Détail des brûleurs, 3 x 5 kW + 3 x 10 kW]
        - [Soubassement, Four gaz GN 2/1]
        - [Allumage, Veilleuse]
        - [Grilles, Fonte émaillée]
        - [Sécurité, Thermocouple]
        - [Construction, Inox AISI 304]
        - [Dimensions, L120xP90xH90 cm]
        - [Poids, 182 Kg]
        - [Dimensions emballé (L x P x H), 1.27 × 0.97 × 1.05 m]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '29800.00', stock: 7, deliveryDays: 5, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '30400.00', stock: 4, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '31600.00', stock: 12, deliveryDays: 2, warrantyMonths: 18 }
- category: fourneaux
  picture: induction-hob
  description: Chauffe vite sans réchauffer la cuisine. Demande des casseroles à fond magnétique.
  descriptionAr: تسخين سريع دون رفع حرارة المطبخ. يحتاج إلى أوان بقاعدة مغناطيسية.
  products:
    - name: Plaque à induction 1 foyer 3,5 kW
      nameAr: موقد بالحث بعين واحدة 3.5 كيلوواط
      brand: Tazekka
      model: IN-35
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 3500W]
        - [Nombre de foyers, '1']
        - [Soubassement, À poser]
        - [Diamètre des casseroles, 12 à 28 cm]
        - [Niveaux de puissance, '10']
        - [Surface, Vitrocéramique]
        - [Matière, Inox]
        - [Dim. (LxPxH), 340*440*120mm]
        - [Poids, 6kg]
        - [Dimensions emballé (L x P x H), 0.41 × 0.51 × 0.18 m]
      offers:
        - { vendor: souss-chr, priceMad: '1650.00', stock: 7, deliveryDays: 4, warrantyMonths: 6 }
        - { vendor: comptoir-chaouia-chr, priceMad: '1700.00', stock: 8, deliveryDays: 9, warrantyMonths: 6, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: anfa-cuisines-pro, priceMad: '1760.00', stock: 3, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '1800.00', stock: 29, deliveryDays: 2, warrantyMonths: 6 }
    - name: Plaque à induction 2 foyers
      nameAr: موقد بالحث بعينين
      brand: Saghro
      model: I2-70
      specs:
        - [Largeur, 400 mm]
        - [Profondeur, 700 mm]
        - [Hauteur, 170 mm]
        - [Poids net (kg), '16']
        - [Energie, Électrique]
        - [Tension, 400V 3N~ 50Hz]
        - [Puissance (W), '7000']
        - [Raccordement, Câblage direct]
        - [Nombre de foyers, '2']
        - [Soubassement, À poser]
        - [Diamètre des casseroles, 14 à 30 cm]
        - [Niveaux de puissance, '12']
        - [Surface, Vitrocéramique]
        - [Matière, Inox]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '6900.00', stock: 4, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '7100.00', stock: 2, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '7250.00', stock: 12, deliveryDays: 2, warrantyMonths: 24 }
    - name: Plaque à induction 1 foyer 5 kW
      nameAr: موقد بالحث بعين واحدة 5 كيلوواط
      brand: Ourika
      model: PI-50
      specs:
        - [Nombre de foyers, '1']
        - [Soubassement, À poser]
        - [Diamètre des casseroles, 16 à 36 cm]
        - [Niveaux de puissance, '20']
        - [Surface, Vitrocéramique]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 400 V triphasé]
        - [Puissance électrique, 5 kW]
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 400 x 520 x 200 mm]
        - [Poids net, 13 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '5800.00', stock: 6, deliveryDays: 3, warrantyMonths: 12 }
- category: fourneaux
  picture: gas-stockpot-burner
  description: À bonne hauteur pour les grandes marmites de harira, de bissara et de couscous. Châssis soudé et brûleur en fonte.
  descriptionAr: بارتفاع مناسب لطناجر الحريرة والبيصارة والكسكس الكبيرة. هيكل ملحوم وشعلة من الحديد الزهر.
  products:
    - name: Réchaud gaz bas 1 feu 9 kW
      nameAr: موقد غاز أرضي بشعلة واحدة 9 كيلوواط
      brand: Tazekka
      model: RB-1
      specs:
        - [Energie, Gaz]
        - [Type de gaz, Butane]
        - [Puissance gaz, 9 kW]
        - [Feux, '1']
        - [Charge maximale, 70 kg]
        - [Soubassement, Sur pieds]
        - [Allumage, Manuel]
        - [Grilles, Fonte]
        - [Matière, Inox]
        - [Dim. (LxPxH), 450*450*400mm]
        - [Poids, 14kg]
        - [Dimensions emballé (L x P x H), 0.52 × 0.52 × 0.46 m]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '1150.00', stock: 13, deliveryDays: 8, warrantyMonths: 6 }
        - { vendor: detroit-horeca, priceMad: '1180.00', stock: 25, deliveryDays: 3, warrantyMonths: 6 }
    - name: Réchaud gaz bas 1 feu double couronne
      nameAr: موقد غاز أرضي بشعلة مزدوجة
      brand: Saghro
      model: R1-60
      specs:
        - [Largeur, 600 mm]
        - [Profondeur, 600 mm]
        - [Hauteur, 500 mm]
        - [Poids net (kg), '29']
        - [Energie, Gaz]
        - [Type de gaz, Butane G30]
        - [Puissance gaz, 14 kW]
        - [Brûleurs, '1']
        - [Charge maximale, 150 kg]
        - [Soubassement, Sur pieds]
        - [Allumage, Veilleuse]
        - [Sécurité, Thermocouple]
        - [Grilles, Fonte]
        - [Matière, Inox]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '2900.00', stock: 28, deliveryDays: 10, warrantyMonths: 24 }
        - { vendor: oriental-inox, priceMad: '3030.00', stock: 3, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '3140.00', stock: 24, deliveryDays: 2, warrantyMonths: 24 }
    - name: Réchaud gaz bas 2 feux pour traiteur
      nameAr: موقد غاز أرضي بشعلتين لمموني الحفلات
      brand: Toubkal
      model: TR-2
      specs:
        - [Source d’énergie, Gaz]
        - [Type de gaz, 'GPL (butane, propane)']
        - [Puissance gaz, 26 kW]
        - [Consommation de gaz, '2,05 kg/h']
        - [Nombre de brûleurs, '2']
        - [Charge maximale, 240 kg]
        - [Soubassement, Sur pieds]
        - [Allumage, Veilleuse]
        - [Sécurité, Thermocouple]
        - [Grilles, Fonte]
        - [Construction, Inox]
        - [Dimensions, L115xP60xH50 cm]
        - [Poids, 52 Kg]
        - [Dimensions emballé (L x P x H), 1.22 × 0.67 × 0.65 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '5200.00', stock: 9, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '5350.00', stock: 1, deliveryDays: 7, warrantyMonths: 18, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: haouz-pro-cuisine, priceMad: '5550.00', stock: 11, deliveryDays: 4, warrantyMonths: 24 }
- category: friteuses
  picture: fryer
  description: Une zone froide retient les miettes et prolonge la vie de l’huile. Livrée avec paniers et couvercle, protégée par un thermostat de sécurité.
  descriptionAr: منطقة باردة تحجز الفتات وتطيل عمر الزيت. تسلم مع السلال والغطاء، ومزودة بمنظم حرارة للأمان.
  products:
    - name: Friteuse électrique 1 bac 6 L
      nameAr: مقلاة كهربائية بحوض واحد 6 لترات
      brand: Tazekka
      model: EF-6
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 2500W]
        - [Nombre de cuves, '1']
        - [Capacité par cuve, 6 L]
        - [Robinet de vidange, Non]
        - [Température, 60~190°C]
        - [Installation, À poser]
        - [Matière, Inox]
        - [Dim. (LxPxH), 270*430*300mm]
        - [Poids, 4.5kg]
        - [Dimensions emballé (L x P x H), 0.34 × 0.50 × 0.36 m]
      offers:
        - { vendor: oriental-inox, priceMad: '690.00', stock: 0, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '720.00', stock: 25, deliveryDays: 4, warrantyMonths: 6 }
    - name: Friteuse électrique 2 bacs 6 L
      nameAr: مقلاة كهربائية بحوضين 6 لترات
      brand: Tazekka
      model: EF-62
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, '2.5+2.5']
        - [Nombre de cuves, '2']
        - [Capacité par cuve, 6 L]
        - [Robinet de vidange, Non]
        - [Température, 60~190°C]
        - [Installation, À poser]
        - [Matière, Inox]
        - [Dim. (LxPxH), 550*430*300mm]
        - [Poids, 8.5kg]
        - [Dimensions emballé (L x P x H), 0.62 × 0.50 × 0.36 m]
      offers:
        - { vendor: oriental-inox, priceMad: '1290.00', stock: 0, deliveryDays: 9, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '1320.00', stock: 11, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '1370.00', stock: 0, deliveryDays: 4, warrantyMonths: 6 }
        - { vendor: souss-chr, priceMad: '1390.00', stock: 2, deliveryDays: 5, warrantyMonths: 6 }
    - name: Friteuse électrique 1 bac 8 L avec vidange
      nameAr: مقلاة كهربائية 8 لترات مع صنبور تفريغ
      brand: Saghro
      model: F8-R
      specs:
        - [Largeur, 290 mm]
        - [Profondeur, 500 mm]
        - [Hauteur, 360 mm]
        - [Poids net (kg), '8']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '3250']
        - [Raccordement, Prise 16 A]
        - [Cuves, '1']
        - [Capacité par cuve, 8 L]
        - [Production, 8 kg/h]
        - [Robinet de vidange, Oui]
        - [Plage de température, de 50 à 190 °C]
        - [Installation, À poser]
        - [Matière, Inox]
      offers:
        - { vendor: saiss-equipement, priceMad: '2150.00', stock: 8, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '2200.00', stock: 20, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '2230.00', stock: 18, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '2300.00', stock: 6, deliveryDays: 2, warrantyMonths: 18 }
    - name: Friteuse électrique 2 bacs 8 L avec vidange
      nameAr: مقلاة كهربائية بحوضين 8 لترات مع صنبور
      brand: Saghro
      model: F88-R
      specs:
        - [Largeur, 580 mm]
        - [Profondeur, 500 mm]
        - [Hauteur, 360 mm]
        - [Poids net (kg), '15']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '6500']
        - [Raccordement, Câblage direct]
        - [Cuves, '2']
        - [Capacité par cuve, 8 L]
        - [Production, 16 kg/h]
        - [Robinet de vidange, Oui]
        - [Plage de température, de 50 à 190 °C]
        - [Installation, À poser]
        - [Matière, Inox]
      offers:
        - { vendor: oriental-inox, priceMad: '3950.00', stock: 29, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '4050.00', stock: 12, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '4100.00', stock: 15, deliveryDays: 4, warrantyMonths: 24 }
    - name: Friteuse électrique 2 bacs 12 L sur coffre
      nameAr: مقلاة كهربائية بحوضين 12 لترا مع خزانة
      brand: Ourika
      model: FE-212
      specs:
        - [Nombre de cuves, '2']
        - [Capacité par cuve, 12 L]
        - [Production, 28 kg/h]
        - [Robinet de vidange, Oui]
        - [Température, 100 à 190 °C]
        - [Installation, Sur coffre]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 400 V triphasé]
        - [Puissance électrique, 18 kW]
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 800 x 700 x 900 mm]
        - [Poids net, 72 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '16800.00', stock: 9, deliveryDays: 6, warrantyMonths: 18 }
        - { vendor: comptoir-chaouia-chr, priceMad: '17300.00', stock: 0, deliveryDays: 6, warrantyMonths: 24, cities: [casablanca, mohammedia, rabat, settat] }
        - { vendor: detroit-horeca, priceMad: '18000.00', stock: 6, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: oriental-inox, priceMad: '18500.00', stock: 12, deliveryDays: 8, warrantyMonths: 12 }
    - name: Friteuse gaz 1 bac 15 L sur coffre
      nameAr: مقلاة بالغاز بحوض 15 لترا مع خزانة
      brand: Ourika
      model: FR-115G
      specs:
        - [Nombre de cuves, '1']
        - [Capacité par cuve, 15 L]
        - [Production, 18 kg/h]
        - [Robinet de vidange, Oui]
        - [Température, 100 à 190 °C]
        - [Installation, Sur coffre]
        - [Matériau, Inox]
        - [Énergie, Gaz]
        - [Type de gaz, Butane / propane]
        - [Puissance gaz, 14 kW]
        - [Consommation de gaz, '1,1 kg/h']
        - [Dimensions (L x P x H), 400 x 700 x 900 mm]
        - [Poids net, 52 kg]
      offers:
        - { vendor: oriental-inox, priceMad: '11900.00', stock: 7, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '12200.00', stock: 9, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '12600.00', stock: 5, deliveryDays: 4, warrantyMonths: 12 }
    - name: Friteuse gaz 2 bacs 13 L
      nameAr: مقلاة بالغاز بحوضين 13 لترا
      brand: Toubkal
      model: TFR-213G
      specs:
        - [Source d’énergie, Gaz]
        - [Type de gaz, 'GPL (butane, propane)']
        - [Puissance gaz, 24 kW]
        - [Consommation de gaz, '1,89 kg/h']
        - [Nombre de bacs, '2']
        - [Capacité par cuve, 13 L]
        - [Production, 30 kg/h]
        - [Robinet de vidange, Oui]
        - [Température, 110/190°C]
        - [Installation, Sur coffre]
        - [Construction, Inox]
        - [Dimensions, L80xP70xH90 cm]
        - [Poids, 86 Kg]
        - [Dimensions emballé (L x P x H), 0.87 × 0.77 × 1.05 m]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '19400.00', stock: 11, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '20100.00', stock: 10, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '21000.00', stock: 0, deliveryDays: 6, warrantyMonths: 18 }
    - name: Friteuse gaz 2 bacs 8 L à poser
      nameAr: مقلاة بالغاز بحوضين 8 لترات للمنضدة
      brand: Toubkal
      model: TFR-28G
      specs:
        - [Source d’énergie, Gaz]
        - [Type de gaz, 'GPL (butane, propane)']
        - [Puissance gaz, 13 kW]
        - [Consommation de gaz, '1,02 kg/h']
        - [Nombre de bacs, '2']
        - [Capacité par cuve, 8 L]
        - [Production, 16 kg/h]
        - [Robinet de vidange, Oui]
        - [Température, 110/190°C]
        - [Installation, À poser]
        - [Construction, Inox]
        - [Dimensions, L60xP60xH46 cm]
        - [Poids, 34 Kg]
        - [Dimensions emballé (L x P x H), 0.67 × 0.67 × 0.52 m]
      offers:
        - { vendor: souss-chr, priceMad: '7400.00', stock: 7, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '7700.00', stock: 5, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '7850.00', stock: 4, deliveryDays: 10, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '7950.00', stock: 11, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '8200.00', stock: 2, deliveryDays: 3, warrantyMonths: 12 }
    - name: Friteuse électrique 1 bac 16 L
      nameAr: مقلاة كهربائية بحوض 16 لترا
      brand: Toubkal
      model: TFR-16E
      specs:
        - [Source d’énergie, Électrique]
        - [Alimentation électrique, 400V 3PH 13A]
        - [Puissance, 9 KW]
        - [Nombre de bacs, '1']
        - [Capacité par cuve, 16 L]
        - [Production, 20 kg/h]
        - [Robinet de vidange, Oui]
        - [Température, 60/190°C]
        - [Installation, À poser]
        - [Construction, Inox]
        - [Dimensions, L40xP65xH42 cm]
        - [Poids, 19 Kg]
        - [Dimensions emballé (L x P x H), 0.47 × 0.72 × 0.48 m]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '4800.00', stock: 24, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '4900.00', stock: 23, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '5000.00', stock: 1, deliveryDays: 6, warrantyMonths: 24 }
    - name: Friteuse gaz 1 bac 23 L grand débit
      nameAr: مقلاة بالغاز 23 لترا عالية المردود
      brand: Saghro
      model: F23-G
      specs:
        - [Largeur, 400 mm]
        - [Profondeur, 800 mm]
        - [Hauteur, 1100 mm]
        - [Poids net (kg), '68']
        - [Energie, Gaz]
        - [Type de gaz, Butane G30]
        - [Puissance gaz, 26 kW]
        - [Cuves, '1']
        - [Capacité par cuve, 23 L]
        - [Production, 32 kg/h]
        - [Robinet de vidange, Oui]
        - [Plage de température, de 95 à 190 °C]
        - [Installation, Sur coffre]
        - [Matière, Inox]
      offers:
        - { vendor: detroit-horeca, priceMad: '14500.00', stock: 1, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '15100.00', stock: 10, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '15400.00', stock: 8, deliveryDays: 4, warrantyMonths: 18 }
- category: grills
  picture: griddle
  description: Saisit kefta, steaks, poissons et msemen sur une plaque épaisse qui garde sa chaleur. Tiroir à graisses amovible.
  descriptionAr: لطهي الكفتة وشرائح اللحم والسمك والمسمن على صفيحة سميكة تحفظ الحرارة. درج للدهون قابل للنزع.
  products:
    - name: Plancha électrique lisse 55 cm
      nameAr: بلانشا كهربائية ملساء 55 سم
      brand: Tazekka
      model: EG-55
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 3000W]
        - [Plaque, Acier lisse]
        - [Surface de cuisson, 548 x 350 mm]
        - [Zones de chauffe, '1']
        - [Température, 50~300°C]
        - [Tiroir à graisses, Oui]
        - [Matière, Inox]
        - [Dim. (LxPxH), 550*450*230mm]
        - [Poids, 21kg]
        - [Dimensions emballé (L x P x H), 0.62 × 0.52 × 0.29 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '1450.00', stock: 26, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '1490.00', stock: 27, deliveryDays: 5, warrantyMonths: 6 }
    - name: Plancha gaz lisse 60 cm
      nameAr: بلانشا بالغاز ملساء 60 سم
      brand: Saghro
      model: PL-60G
      specs:
        - [Largeur, 600 mm]
        - [Profondeur, 600 mm]
        - [Hauteur, 290 mm]
        - [Poids net (kg), '39']
        - [Energie, Gaz]
        - [Type de gaz, Butane G30]
        - [Puissance gaz, 8 kW]
        - [Plaque, Acier lisse 12 mm]
        - [Surface de cuisson, 595 x 470 mm]
        - [Zones de chauffe, '2']
        - [Tiroir à graisses, Oui]
        - [Matière, Inox]
      offers:
        - { vendor: saiss-equipement, priceMad: '3900.00', stock: 10, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '4000.00', stock: 19, deliveryDays: 6, warrantyMonths: 12 }
    - name: Plancha gaz chromée 80 cm
      nameAr: بلانشا بالغاز مطلية بالكروم 80 سم
      brand: Ourika
      model: PC-80G
      specs:
        - [Plaque, Chrome dur 15 mm]
        - [Surface de cuisson, 795 x 510 mm]
        - [Zones de chauffe, '2']
        - [Température, 90 à 300 °C]
        - [Tiroir à graisses, Oui]
        - [Matériau, Inox]
        - [Énergie, Gaz]
        - [Type de gaz, Butane / propane]
        - [Puissance gaz, 14 kW]
        - [Consommation de gaz, '1,1 kg/h']
        - [Dimensions (L x P x H), 800 x 700 x 290 mm]
        - [Poids net, 68 kg]
      offers:
        - { vendor: detroit-horeca, priceMad: '9800.00', stock: 11, deliveryDays: 5, warrantyMonths: 18 }
        - { vendor: anfa-cuisines-pro, priceMad: '10050.00', stock: 7, deliveryDays: 2, warrantyMonths: 12 }
    - name: Plancha électrique mixte 120 cm
      nameAr: بلانشا كهربائية ملساء ومضلعة 120 سم
      brand: Toubkal
      model: TPL-120
      specs:
        - [Source d’énergie, Électrique]
        - [Alimentation électrique, 400V 3PH 18A]
        - [Puissance, 12 KW]
        - [Plaque, '2/3 lisse, 1/3 rainurée']
        - [Surface de cuisson, 1195 x 510 mm]
        - [Zones de chauffe, '3']
        - [Température, 50/300°C]
        - [Tiroir à graisses, Oui]
        - [Construction, Inox]
        - [Dimensions, L120xP70xH29 cm]
        - [Poids, 96 Kg]
        - [Dimensions emballé (L x P x H), 1.27 × 0.77 × 0.44 m]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '11500.00', stock: 8, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '11700.00', stock: 4, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '12100.00', stock: 0, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '12200.00', stock: 1, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '12700.00', stock: 3, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '13100.00', stock: 12, deliveryDays: 2, warrantyMonths: 24 }
- category: grills
  picture: charcoal-grill
  description: Pour brochettes, côtelettes et sardines au goût de braise. Foyer doublé de briques réfractaires, à placer sous une extraction adaptée.
  descriptionAr: للقضبان والضلوع والسردين بنكهة الجمر. موقد مبطن بالآجر الحراري، يوضع تحت شفاط مناسب.
  products:
    - name: Grill à charbon 80 cm
      nameAr: شواية فحم 80 سم
      brand: Tazekka
      model: CH-80
      specs:
        - [Énergie, Charbon de bois]
        - [Surface de cuisson, 760 x 300 mm]
        - [Nombre de brochettes, '24']
        - [Hauteurs de grille, '2']
        - [Foyer, Briques réfractaires]
        - [Tiroir à cendres, Oui]
        - [Installation, Sur pieds]
        - [Tirage, Réglable]
        - [Matière, Inox]
        - [Dimensions, 800*400*850]
        - [Poids, 38kg]
        - [Dimensions emballé (L x P x H), 0.87 × 0.47 × 0.91 m]
      offers:
        - { vendor: souss-chr, priceMad: '2300.00', stock: 24, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '2330.00', stock: 20, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '2360.00', stock: 13, deliveryDays: 5, warrantyMonths: 6 }
    - name: Grill à charbon 120 cm
      nameAr: شواية فحم 120 سم
      brand: Sebou Inox
      model: GC-120
      specs:
        - [Surface de cuisson, 1150 x 380 mm]
        - [Nombre de brochettes, '38']
        - [Hauteurs de grille, '3']
        - [Foyer, Briques réfractaires]
        - [Tiroir à cendres, Oui]
        - [Installation, Sur pieds]
        - [Tirage, Réglable]
        - [Matériau, Inox]
        - [Énergie, Charbon de bois]
        - [Dimensions (L x P x H), 1 200 x 500 x 900 mm]
        - [Poids net, 72 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '4900.00', stock: 30, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '5000.00', stock: 27, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: comptoir-chaouia-chr, priceMad: '5050.00', stock: 17, deliveryDays: 10, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '5150.00', stock: 25, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '5200.00', stock: 6, deliveryDays: 4, warrantyMonths: 24 }
    - name: Grill à charbon 160 cm double foyer
      nameAr: شواية فحم 160 سم بموقدين
      brand: Sebou Inox
      model: GC-160
      specs:
        - [Surface de cuisson, 1540 x 480 mm]
        - [Nombre de brochettes, '52']
        - [Hauteurs de grille, '3']
        - [Foyer, Briques réfractaires]
        - [Tiroir à cendres, Oui]
        - [Installation, Sur pieds]
        - [Tirage, Réglable]
        - [Matériau, Inox]
        - [Énergie, Charbon de bois]
        - [Dimensions (L x P x H), 1 600 x 600 x 900 mm]
        - [Poids net, 110 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '7200.00', stock: 12, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '7450.00', stock: 1, deliveryDays: 4, warrantyMonths: 12 }
- category: grills
  picture: panini-grill
  description: Marque paninis, tacos et croque-monsieur en trois minutes. La plaque supérieure s’ajuste à l’épaisseur du pain.
  descriptionAr: تحمر البانيني والطاكوس والكروك في ثلاث دقائق. تتكيف الصفيحة العليا مع سمك الخبز.
  products:
    - name: Grill panini simple
      nameAr: آلة بانيني مفردة
      brand: Tazekka
      model: PG-1
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 1800W]
        - [Plaques, Rainurées]
        - [Surface de cuisson, 220 x 230 mm]
        - [Température, 50~300°C]
        - [Tiroir à graisses, Oui]
        - [Matière, Inox et fonte]
        - [Dim. (LxPxH), 310*380*210mm]
        - [Poids, 14kg]
        - [Dimensions emballé (L x P x H), 0.38 × 0.45 × 0.27 m]
      offers:
        - { vendor: souss-chr, priceMad: '1090.00', stock: 3, deliveryDays: 6, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '1130.00', stock: 30, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '1160.00', stock: 11, deliveryDays: 3, warrantyMonths: 12 }
    - name: Grill panini large pour tacos
      nameAr: آلة بانيني عريضة للطاكوس
      brand: Saghro
      model: PN-36
      specs:
        - [Largeur, 430 mm]
        - [Profondeur, 390 mm]
        - [Hauteur, 220 mm]
        - [Poids net (kg), '21']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '2400']
        - [Raccordement, Prise 16 A]
        - [Plaques, Lisses]
        - [Surface de cuisson, 360 x 240 mm]
        - [Plage de température, de 50 à 300 °C]
        - [Tiroir à graisses, Oui]
        - [Matière, Inox et fonte]
      offers:
        - { vendor: detroit-horeca, priceMad: '2350.00', stock: 12, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '2390.00', stock: 22, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '2440.00', stock: 19, deliveryDays: 6, warrantyMonths: 18 }
    - name: Grill panini double
      nameAr: آلة بانيني مزدوجة
      brand: Ourika
      model: GP-2
      specs:
        - [Plaques, Rainurées]
        - [Surface de cuisson, 2 fois 250 x 240 mm]
        - [Température, 50 à 300 °C]
        - [Tiroir à graisses, Oui]
        - [Matériau, Inox et fonte]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, '3,5 kW']
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 570 x 400 x 230 mm]
        - [Poids net, 28 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '4400.00', stock: 19, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '4550.00', stock: 17, deliveryDays: 5, warrantyMonths: 24 }
- category: grills
  picture: chawarma-grill
  description: Broche motorisée et zones de chauffe indépendantes, à rapprocher de la viande au fil du service. Bac à jus compris.
  descriptionAr: سيخ بمحرك ومناطق تسخين مستقلة تقرب من اللحم أثناء الخدمة. مع حوض للمرق.
  products:
    - name: Grill chawarma gaz 3 brûleurs
      nameAr: شواية شاورما بالغاز 3 شعلات
      brand: Tazekka
      model: SH-3G
      specs:
        - [Energie, Gaz]
        - [Type de gaz, Butane]
        - [Puissance gaz, '9,7 kW']
        - [Voltage, 220V]
        - [Puissance électrique, 30 W]
        - [Zones de chauffe, '3']
        - [Capacité de viande, 30 kg]
        - [Hauteur de broche, 650 mm]
        - [Position du moteur, En haut]
        - [Matière, Inox]
        - [Dimensions, 520*600*950]
        - [Poids, 25kg]
        - [Dimensions emballé (L x P x H), 0.59 × 0.67 × 1.01 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '3400.00', stock: 13, deliveryDays: 6, warrantyMonths: 6 }
        - { vendor: haouz-pro-cuisine, priceMad: '3550.00', stock: 26, deliveryDays: 2, warrantyMonths: 6 }
        - { vendor: comptoir-chaouia-chr, priceMad: '3650.00', stock: 16, deliveryDays: 9, warrantyMonths: 6 }
        - { vendor: detroit-horeca, priceMad: '3750.00', stock: 22, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '3800.00', stock: 26, deliveryDays: 3, warrantyMonths: 12 }
    - name: Grill chawarma gaz 4 brûleurs
      nameAr: شواية شاورما بالغاز 4 شعلات
      brand: Saghro
      model: K4-G
      specs:
        - [Largeur, 530 mm]
        - [Profondeur, 650 mm]
        - [Hauteur, 1120 mm]
        - [Poids net (kg), '32']
        - [Energie, Gaz]
        - [Type de gaz, Butane G30]
        - [Puissance gaz, 13 kW]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance électrique, 30 W]
        - [Zones de chauffe, '4']
        - [Capacité de viande, 50 kg]
        - [Hauteur de broche, 810 mm]
        - [Position du moteur, En bas]
        - [Matière, Inox]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '5600.00', stock: 2, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '5700.00', stock: 7, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '5800.00', stock: 6, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '5950.00', stock: 7, deliveryDays: 7, warrantyMonths: 12 }
    - name: Grill chawarma gaz 5 brûleurs
      nameAr: شواية شاورما بالغاز 5 شعلات
      brand: Toubkal
      model: TK-5G
      specs:
        - [Source d’énergie, Gaz]
        - [Type de gaz, 'GPL (butane, propane)']
        - [Puissance gaz, '16,2 kW']
        - [Consommation de gaz, '1,28 kg/h']
        - [Alimentation électrique, 230V 1PH]
        - [Puissance électrique, 40 W]
        - [Zones de chauffe, '5']
        - [Capacité de viande, 80 kg]
        - [Hauteur de broche, 970 mm]
        - [Position du moteur, En bas]
        - [Construction, Inox]
        - [Dimensions, L56xP70xH129 cm]
        - [Poids, 41 Kg]
        - [Dimensions emballé (L x P x H), 0.63 × 0.77 × 1.44 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '8200.00', stock: 4, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '8450.00', stock: 9, deliveryDays: 4, warrantyMonths: 24 }
    - name: Grill chawarma électrique vitrocéramique 4 zones
      nameAr: شواية شاورما كهربائية 4 مناطق
      brand: Ourika
      model: GK-4E
      specs:
        - [Zones de chauffe, '4']
        - [Capacité de viande, 50 kg]
        - [Hauteur de broche, 800 mm]
        - [Position du moteur, En bas]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 400 V triphasé]
        - [Puissance électrique, '7,2 kW']
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 530 x 680 x 1 100 mm]
        - [Poids net, 36 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '9400.00', stock: 8, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '9650.00', stock: 8, deliveryDays: 4, warrantyMonths: 24 }
    - name: Grill chawarma gaz 2 brûleurs
      nameAr: شواية شاورما بالغاز شعلتان
      brand: Saghro
      model: K2-G
      specs:
        - [Largeur, 450 mm]
        - [Profondeur, 540 mm]
        - [Hauteur, 760 mm]
        - [Poids net (kg), '20']
        - [Energie, Gaz]
        - [Type de gaz, Butane G30]
        - [Puissance gaz, '6,5 kW']
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance électrique, 30 W]
        - [Zones de chauffe, '2']
        - [Capacité de viande, 15 kg]
        - [Hauteur de broche, 480 mm]
        - [Position du moteur, En bas]
        - [Matière, Inox]
      offers:
        - { vendor: souss-chr, priceMad: '3900.00', stock: 30, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '4000.00', stock: 29, deliveryDays: 3, warrantyMonths: 18 }
        - { vendor: haouz-pro-cuisine, priceMad: '4100.00', stock: 0, deliveryDays: 6, warrantyMonths: 12 }
- category: grills
  picture: chicken-rotisserie
  description: Portes vitrées et éclairage pour montrer les poulets depuis la rue. Un moteur par broche, bac à jus amovible.
  descriptionAr: أبواب زجاجية وإضاءة لعرض الدجاج للمارة. محرك لكل سيخ وحوض مرق قابل للنزع.
  products:
    - name: Rôtissoire à poulets gaz 3 broches
      nameAr: شواية دجاج دوارة بالغاز 3 أسياخ
      brand: Tazekka
      model: RT-3G
      specs:
        - [Energie, Gaz]
        - [Type de gaz, Butane]
        - [Puissance gaz, 15 kW]
        - [Voltage, 220V]
        - [Puissance électrique, 200 W]
        - [Nombre de broches, '3']
        - [Nombre de poulets, '15']
        - [Portes, Verre trempé]
        - [Éclairage, Oui]
        - [Matière, Inox]
        - [Dim. (LxPxH), 1100*480*820mm]
        - [Poids, 68kg]
        - [Dimensions emballé (L x P x H), 1.17 × 0.55 × 0.97 m]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '7800.00', stock: 5, deliveryDays: 7, warrantyMonths: 6 }
        - { vendor: oriental-inox, priceMad: '7950.00', stock: 2, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '8250.00', stock: 4, deliveryDays: 4, warrantyMonths: 12 }
    - name: Rôtissoire à poulets gaz 5 broches
      nameAr: شواية دجاج دوارة بالغاز 5 أسياخ
      brand: Toubkal
      model: TRO-5G
      specs:
        - [Source d’énergie, Gaz]
        - [Type de gaz, 'GPL (butane, propane)']
        - [Puissance gaz, 27 kW]
        - [Consommation de gaz, '2,13 kg/h']
        - [Alimentation électrique, 230V 1PH]
        - [Puissance électrique, 350 W]
        - [Nombre de broches, '5']
        - [Nombre de poulets, '30']
        - [Portes, Verre trempé]
        - [Éclairage, Oui]
        - [Construction, Inox]
        - [Dimensions, L120xP50xH125 cm]
        - [Poids, 112 Kg]
        - [Dimensions emballé (L x P x H), 1.27 × 0.57 × 1.40 m]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '14500.00', stock: 9, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '14900.00', stock: 7, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '15400.00', stock: 6, deliveryDays: 3, warrantyMonths: 12 }
    - name: Rôtissoire à poulets électrique 4 broches
      nameAr: شواية دجاج دوارة كهربائية 4 أسياخ
      brand: Ourika
      model: RP-4E
      specs:
        - [Nombre de broches, '4']
        - [Nombre de poulets, '16']
        - [Portes, Verre trempé]
        - [Éclairage, Oui]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 400 V triphasé]
        - [Puissance électrique, '9,6 kW']
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 900 x 500 x 1 050 mm]
        - [Poids net, 84 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '16900.00', stock: 6, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '17400.00', stock: 11, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: oriental-inox, priceMad: '17800.00', stock: 9, deliveryDays: 5, warrantyMonths: 24 }
- category: grills
  picture: salamander
  description: Gratine, glace et réchauffe l’assiette juste avant l’envoi.
  descriptionAr: لتحمير الأطباق وتسخينها قبل التقديم مباشرة.
  products:
    - name: Salamandre électrique fixe 60 cm
      nameAr: سلمندر كهربائي ثابت 60 سم
      brand: Tazekka
      model: SL-60
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 2200W]
        - [Voûte, Fixe]
        - [Surface de cuisson, 440 x 280 mm]
        - [Zones de chauffe, '1']
        - [Fixation murale, Oui]
        - [Matière, Inox]
        - [Dim. (LxPxH), 600*340*300mm]
        - [Poids, 13kg]
        - [Dimensions emballé (L x P x H), 0.67 × 0.41 × 0.36 m]
      offers:
        - { vendor: oriental-inox, priceMad: '2200.00', stock: 0, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '2240.00', stock: 10, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '2270.00', stock: 24, deliveryDays: 3, warrantyMonths: 6 }
        - { vendor: comptoir-chaouia-chr, priceMad: '2300.00', stock: 3, deliveryDays: 8, warrantyMonths: 6 }
    - name: Salamandre électrique à voûte mobile
      nameAr: سلمندر كهربائي بسقف متحرك
      brand: Ourika
      model: SA-60M
      specs:
        - [Voûte, Mobile]
        - [Surface de cuisson, 590 x 350 mm]
        - [Zones de chauffe, '2']
        - [Fixation murale, En option]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 4 kW]
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 600 x 500 x 520 mm]
        - [Poids net, 44 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '7600.00', stock: 7, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '7950.00', stock: 10, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '8200.00', stock: 7, deliveryDays: 9, warrantyMonths: 12, cities: [casablanca, mohammedia, rabat, settat] }
- category: grills
  picture: crepe-maker
  description: Plaque en fonte à chaleur régulière pour crêpes, baghrir et feuilles de pastilla. Râteau en bois fourni.
  descriptionAr: صفيحة من الحديد الزهر بحرارة منتظمة للكريب والبغرير وورقة البسطيلة. مع موزع خشبي.
  products:
    - name: Crêpière électrique 40 cm
      nameAr: آلة كريب كهربائية 40 سم
      brand: Tazekka
      model: CR-40
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 3000W]
        - [Nombre de plaques, '1']
        - [Diamètre de la plaque, 40 cm]
        - [Température, 50~300°C]
        - [Plaque, Fonte usinée]
        - [Matière, Inox]
        - [Dim. (LxPxH), 450*490*230mm]
        - [Poids, 17kg]
        - [Dimensions emballé (L x P x H), 0.52 × 0.56 × 0.29 m]
      offers:
        - { vendor: detroit-horeca, priceMad: '1250.00', stock: 26, deliveryDays: 6, warrantyMonths: 6 }
    - name: Crêpière gaz 40 cm
      nameAr: آلة كريب بالغاز 40 سم
      brand: Saghro
      model: CP-40G
      specs:
        - [Largeur, 440 mm]
        - [Profondeur, 480 mm]
        - [Hauteur, 220 mm]
        - [Poids net (kg), '19']
        - [Energie, Gaz]
        - [Type de gaz, Butane G30]
        - [Puissance gaz, 6 kW]
        - [Nombre de plaques, '1']
        - [Diamètre de la plaque, 40 cm]
        - [Plage de température, de 80 à 300 °C]
        - [Plaque, Fonte usinée]
        - [Matière, Inox]
      offers:
        - { vendor: souss-chr, priceMad: '2700.00', stock: 3, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '2810.00', stock: 8, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '2870.00', stock: 27, deliveryDays: 1, warrantyMonths: 24 }
    - name: Crêpière électrique double 40 cm
      nameAr: آلة كريب كهربائية مزدوجة 40 سم
      brand: Ourika
      model: CE-240
      specs:
        - [Nombre de plaques, '2']
        - [Diamètre de la plaque, 40 cm]
        - [Température, 50 à 300 °C]
        - [Plaque, Fonte usinée]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 400 V triphasé]
        - [Puissance électrique, '7,2 kW']
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 860 x 490 x 200 mm]
        - [Poids net, 36 kg]
      offers:
        - { vendor: souss-chr, priceMad: '5900.00', stock: 6, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '6000.00', stock: 6, deliveryDays: 3, warrantyMonths: 18 }
        - { vendor: anfa-cuisines-pro, priceMad: '6250.00', stock: 4, deliveryDays: 3, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '6300.00', stock: 0, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '6450.00', stock: 8, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '6500.00', stock: 3, deliveryDays: 8, warrantyMonths: 12 }
- category: maintien-au-chaud
  picture: bain-marie
  description: Garde sauces, soupes et garnitures à température pendant tout le service. Bacs gastronormes vendus à part.
  descriptionAr: يحفظ الصلصات والحساء والمرافقات ساخنة طوال الخدمة. الأحواض تباع على حدة.
  products:
    - name: Bain-marie électrique GN 1/1
      nameAr: حمام مائي كهربائي GN 1/1
      brand: Tazekka
      model: BM-1
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 1200W]
        - [Nombre de bacs, 1 bac GN 1/1]
        - [Profondeur des bacs, 150 mm]
        - [Robinet de vidange, Non]
        - [Température, 30~90°C]
        - [Matière, Inox]
        - [Dimensions, 340*540*250]
        - [Poids, 7kg]
        - [Dimensions emballé (L x P x H), 0.41 × 0.61 × 0.31 m]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '850.00', stock: 21, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '870.00', stock: 28, deliveryDays: 9, warrantyMonths: 12 }
    - name: Bain-marie électrique 2 GN 1/1 avec vidange
      nameAr: حمام مائي كهربائي بحوضين مع صنبور
      brand: Saghro
      model: B2-R
      specs:
        - [Largeur, 690 mm]
        - [Profondeur, 560 mm]
        - [Hauteur, 290 mm]
        - [Poids net (kg), '16']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '2400']
        - [Raccordement, Prise 16 A]
        - [Nombre de bacs, 2 bacs GN 1/1]
        - [Profondeur des bacs, 150 mm]
        - [Robinet de vidange, Oui]
        - [Plage de température, de 30 à 90 °C]
        - [Matière, Inox]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '2600.00', stock: 12, deliveryDays: 9, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '2650.00', stock: 22, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '2710.00', stock: 15, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '2790.00', stock: 18, deliveryDays: 4, warrantyMonths: 18 }
    - name: Bain-marie sur meuble 4 GN 1/1
      nameAr: حمام مائي على خزانة بأربعة أحواض
      brand: Ourika
      model: BM-411
      specs:
        - [Nombre de bacs, 4 bacs GN 1/1]
        - [Profondeur des bacs, 200 mm]
        - [Robinet de vidange, Oui]
        - [Température, 30 à 95 °C]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, '3,2 kW']
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 1 450 x 700 x 900 mm]
        - [Poids net, 68 kg]
      offers:
        - { vendor: detroit-horeca, priceMad: '9200.00', stock: 2, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: comptoir-chaouia-chr, priceMad: '9450.00', stock: 6, deliveryDays: 8, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '9650.00', stock: 3, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '9900.00', stock: 11, deliveryDays: 4, warrantyMonths: 24 }
- category: ventilation
  picture: extractor-hood
  description: Capte fumées et graisses au-dessus de la ligne de cuisson. Prévoir 20 cm de débord de chaque côté ; gaine et pose en sus.
  descriptionAr: يسحب الدخان والدهون فوق معدات الطهي. يترك هامش 20 سم من كل جهة، والأنابيب والتركيب غير مشمولين.
  products:
    - name: Hotte murale motorisée 120 cm
      nameAr: شفاط مطبخ حائطي بمحرك 120 سم
      brand: Sebou Inox
      model: HM-120
      specs:
        - [Débit d’air, 1400 m³/h]
        - [Nombre de filtres, '2']
        - [Type de filtres, 'À chicanes, lavables']
        - [Éclairage, Non]
        - [Variateur, Oui]
        - [Matériau, Inox AISI 430]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 250 W]
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 1 200 x 700 x 450 mm]
        - [Poids net, 46 kg]
      offers:
        - { vendor: souss-chr, priceMad: '5900.00', stock: 8, deliveryDays: 2, warrantyMonths: 18 }
        - { vendor: anfa-cuisines-pro, priceMad: '6150.00', stock: 2, deliveryDays: 2, warrantyMonths: 24 }
    - name: Hotte murale motorisée 200 cm
      nameAr: شفاط مطبخ حائطي بمحرك 200 سم
      brand: Sebou Inox
      model: HM-200
      specs:
        - [Débit d’air, 2600 m³/h]
        - [Nombre de filtres, '4']
        - [Type de filtres, 'À chicanes, lavables']
        - [Éclairage, LED]
        - [Variateur, Oui]
        - [Matériau, Inox AISI 430]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 550 W]
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 2 000 x 900 x 450 mm]
        - [Poids net, 78 kg]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '9400.00', stock: 3, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '9800.00', stock: 4, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '9900.00', stock: 0, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '10000.00', stock: 5, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '10100.00', stock: 10, deliveryDays: 4, warrantyMonths: 24 }
    - name: Hotte murale motorisée 300 cm
      nameAr: شفاط مطبخ حائطي بمحرك 300 سم
      brand: Toubkal
      model: TH-300
      specs:
        - [Source d’énergie, Électrique]
        - [Alimentation électrique, 400V 3PH]
        - [Puissance, 1.1 KW]
        - [Débit d’air, 4200 m³/h]
        - [Nombre de filtres, '6']
        - [Type de filtres, 'À chicanes, lavables']
        - [Éclairage, LED]
        - [Variateur, En option]
        - [Construction, Inox AISI 430]
        - [Dimensions, L300xP90xH50 cm]
        - [Poids, 118 Kg]
        - [Dimensions emballé (L x P x H), 3.07 × 0.97 × 0.65 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '15800.00', stock: 11, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '16300.00', stock: 2, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '16500.00', stock: 0, deliveryDays: 4, warrantyMonths: 18 }
- category: petrins
  picture: spiral-mixer
  description: Pétrit pain, pizza et msemen sans échauffer la pâte. Le moteur s’arrête dès que la grille est levée.
  descriptionAr: تعجن الخبز والبيتزا والمسمن دون تسخين العجين. يتوقف المحرك عند رفع الشبكة.
  products:
    - name: Pétrin à spirale 10 L
      nameAr: عجانة حلزونية 10 لترات
      brand: Tazekka
      model: HS-10
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 370W]
        - [Volume de la cuve, 10 L]
        - [Capacité farine, 5 kg]
        - [Capacité pâte, 8 kg]
        - [Vitesses, '1']
        - [Tête, Fixe]
        - [Minuterie, Non]
        - [Matière, Cuve et spirale inox]
        - [Dim. (LxPxH), 300*540*580mm]
        - [Poids, 42kg]
        - [Dimensions emballé (L x P x H), 0.37 × 0.61 × 0.73 m]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '4600.00', stock: 13, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '4700.00', stock: 24, deliveryDays: 8, warrantyMonths: 12 }
    - name: Pétrin à spirale 22 L
      nameAr: عجانة حلزونية 22 لترا
      brand: Saghro
      model: PS-22
      specs:
        - [Largeur, 400 mm]
        - [Profondeur, 680 mm]
        - [Hauteur, 660 mm]
        - [Poids net (kg), '66']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '750']
        - [Raccordement, Prise 16 A]
        - [Volume de la cuve, 22 L]
        - [Capacité farine, 11 kg]
        - [Capacité pâte, 17 kg]
        - [Vitesses, '1']
        - [Tête, Fixe]
        - [Minuterie, Oui]
        - [Matière, Cuve et spirale inox]
      offers:
        - { vendor: detroit-horeca, priceMad: '7900.00', stock: 3, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '8050.00', stock: 12, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: anfa-cuisines-pro, priceMad: '8300.00', stock: 0, deliveryDays: 3, warrantyMonths: 24 }
    - name: Pétrin à spirale 30 L
      nameAr: عجانة حلزونية 30 لترا
      brand: Tazekka
      model: HS-30
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V / 380V]
        - [Puissance, 1.1/1.5]
        - [Volume de la cuve, 30 L]
        - [Capacité pâte, 20 kg]
        - [Vitesses, '2']
        - [Tête, Fixe]
        - [Minuterie, Oui]
        - [Matière, Cuve et spirale inox]
        - [Dim. (LxPxH), 440*750*880mm]
        - [Poids, 92kg]
        - [Dimensions emballé (L x P x H), 0.51 × 0.82 × 1.03 m]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '7400.00', stock: 11, deliveryDays: 7, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '7500.00', stock: 2, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '7750.00', stock: 2, deliveryDays: 2, warrantyMonths: 6 }
        - { vendor: oriental-inox, priceMad: '8000.00', stock: 8, deliveryDays: 7, warrantyMonths: 12 }
    - name: Pétrin à spirale 33 L à tête relevable
      nameAr: عجانة حلزونية 33 لترا برأس قابل للرفع
      brand: Ourika
      model: PT-33R
      specs:
        - [Volume de la cuve, 33 L]
        - [Capacité farine, 16 kg]
        - [Capacité pâte, 25 kg]
        - [Vitesses, '1']
        - [Tête, Relevable]
        - [Minuterie, Oui]
        - [Matériau, Cuve et spirale inox]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, '1,1 kW']
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 440 x 790 x 740 mm]
        - [Poids net, 108 kg]
      offers:
        - { vendor: oriental-inox, priceMad: '14900.00', stock: 10, deliveryDays: 10, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '15500.00', stock: 5, deliveryDays: 1, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '16100.00', stock: 9, deliveryDays: 3, warrantyMonths: 18 }
    - name: Pétrin à spirale 53 L 2 vitesses
      nameAr: عجانة حلزونية 53 لترا بسرعتين
      brand: Saghro
      model: PS-53
      specs:
        - [Largeur, 530 mm]
        - [Profondeur, 860 mm]
        - [Hauteur, 800 mm]
        - [Poids net (kg), '132']
        - [Energie, Électrique]
        - [Tension, 400V 3N~ 50Hz]
        - [Puissance (W), '2200']
        - [Raccordement, Câblage direct]
        - [Volume de la cuve, 53 L]
        - [Capacité farine, 27 kg]
        - [Capacité pâte, 43 kg]
        - [Vitesses, '2']
        - [Tête, Fixe]
        - [Minuterie, Oui]
        - [Matière, Cuve et spirale inox]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '16500.00', stock: 11, deliveryDays: 6, warrantyMonths: 18 }
        - { vendor: detroit-horeca, priceMad: '17000.00', stock: 8, deliveryDays: 3, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '17700.00', stock: 9, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: oriental-inox, priceMad: '18400.00', stock: 3, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: haouz-pro-cuisine, priceMad: '18700.00', stock: 6, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '19200.00', stock: 8, deliveryDays: 5, warrantyMonths: 18 }
    - name: Pétrin à spirale 80 L pour boulangerie
      nameAr: عجانة حلزونية 80 لترا للمخابز
      brand: Toubkal
      model: TPS-80
      specs:
        - [Source d’énergie, Électrique]
        - [Alimentation électrique, 400V 3PH]
        - [Puissance, 3.7 KW]
        - [Volume de la cuve, 80 L]
        - [Capacité farine, 37 kg]
        - [Capacité pâte, 60 kg]
        - [Vitesses, '2']
        - [Tête, Fixe]
        - [Minuterie, Oui]
        - [Construction, Cuve et spirale inox]
        - [Dimensions, L62xP108xH120 cm]
        - [Poids, 310 Kg]
        - [Dimensions emballé (L x P x H), 0.69 × 1.15 × 1.35 m]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '32000.00', stock: 1, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '33300.00', stock: 4, deliveryDays: 4, warrantyMonths: 12 }
    - name: Pétrin à spirale 130 L pour boulangerie
      nameAr: عجانة حلزونية 130 لترا للمخابز
      brand: Toubkal
      model: TPS-130
      specs:
        - [Source d’énergie, Électrique]
        - [Alimentation électrique, 400V 3PH]
        - [Puissance, 5.5 KW]
        - [Volume de la cuve, 130 L]
        - [Capacité farine, 50 kg]
        - [Capacité pâte, 80 kg]
        - [Vitesses, '2']
        - [Tête, Fixe]
        - [Minuterie, Oui]
        - [Construction, Cuve et spirale inox]
        - [Dimensions, L76xP125xH138 cm]
        - [Poids, 480 Kg]
        - [Dimensions emballé (L x P x H), 0.83 × 1.32 × 1.53 m]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '52000.00', stock: 3, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '53400.00', stock: 3, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '54700.00', stock: 3, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '55900.00', stock: 4, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: souss-chr, priceMad: '57000.00', stock: 2, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: detroit-horeca, priceMad: '58800.00', stock: 3, deliveryDays: 5, warrantyMonths: 12 }
    - name: Pétrin à spirale 42 L à tête relevable
      nameAr: عجانة حلزونية 42 لترا برأس قابل للرفع
      brand: Ourika
      model: PT-42R
      specs:
        - [Volume de la cuve, 42 L]
        - [Capacité farine, 22 kg]
        - [Capacité pâte, 35 kg]
        - [Vitesses, '2']
        - [Tête, Relevable]
        - [Minuterie, Oui]
        - [Matériau, Cuve et spirale inox]
        - [Énergie, Électrique]
        - [Alimentation, 400 V triphasé]
        - [Puissance électrique, '1,7 kW']
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 490 x 840 x 800 mm]
        - [Poids net, 128 kg]
      offers:
        - { vendor: oriental-inox, priceMad: '18900.00', stock: 5, deliveryDays: 11, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '19500.00', stock: 11, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '19700.00', stock: 5, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '20000.00', stock: 6, deliveryDays: 4, warrantyMonths: 12 }
    - name: Pétrin à spirale 16 L
      nameAr: عجانة حلزونية 16 لترا
      brand: Saghro
      model: PS-16
      specs:
        - [Largeur, 390 mm]
        - [Profondeur, 650 mm]
        - [Hauteur, 620 mm]
        - [Poids net (kg), '58']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '750']
        - [Raccordement, Prise 16 A]
        - [Volume de la cuve, 16 L]
        - [Capacité farine, 8 kg]
        - [Capacité pâte, 12 kg]
        - [Vitesses, '1']
        - [Tête, Fixe]
        - [Minuterie, Non]
        - [Matière, Cuve et spirale inox]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '6600.00', stock: 0, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '6850.00', stock: 2, deliveryDays: 2, warrantyMonths: 24 }
- category: batteurs-laminoirs
  picture: planetary-mixer
  description: Monte crèmes, génoises et meringues, et mélange les pâtes sablées. Livré avec fouet, palette et crochet.
  descriptionAr: لخفق الكريمة والجينواز والمورانغ وخلط عجين الصابلي. مع مضرب ومجداف وخطاف.
  products:
    - name: Batteur mélangeur 7 L
      nameAr: خفاقة حلويات 7 لترات
      brand: Tazekka
      model: B-7
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 350W]
        - [Volume de la cuve, 7 L]
        - [Vitesses, Variateur]
        - [Minuterie, Non]
        - [Installation, À poser]
        - [Outils, 'Fouet, palette, crochet']
        - [Matière, Cuve inox]
        - [Dim. (LxPxH), 250*410*430mm]
        - [Poids, 16kg]
        - [Dimensions emballé (L x P x H), 0.32 × 0.48 × 0.49 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '2900.00', stock: 25, deliveryDays: 3, warrantyMonths: 6 }
    - name: Batteur mélangeur 10 L
      nameAr: خفاقة حلويات 10 لترات
      brand: Saghro
      model: BT-10
      specs:
        - [Largeur, 430 mm]
        - [Profondeur, 450 mm]
        - [Hauteur, 680 mm]
        - [Poids net (kg), '54']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '500']
        - [Raccordement, Prise 16 A]
        - [Volume de la cuve, 10 L]
        - [Vitesses, '3']
        - [Minuterie, Non]
        - [Installation, À poser]
        - [Outils, 'Fouet, palette, crochet']
        - [Matière, Cuve inox]
      offers:
        - { vendor: saiss-equipement, priceMad: '5400.00', stock: 3, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: oriental-inox, priceMad: '5600.00', stock: 4, deliveryDays: 6, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '5750.00', stock: 3, deliveryDays: 5, warrantyMonths: 24 }
    - name: Batteur mélangeur 20 L
      nameAr: خفاقة حلويات 20 لترا
      brand: Saghro
      model: BT-20
      specs:
        - [Largeur, 530 mm]
        - [Profondeur, 560 mm]
        - [Hauteur, 820 mm]
        - [Poids net (kg), '84']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '1100']
        - [Raccordement, Prise 16 A]
        - [Volume de la cuve, 20 L]
        - [Vitesses, '3']
        - [Minuterie, Oui]
        - [Installation, Au sol]
        - [Outils, 'Fouet, palette, crochet']
        - [Matière, Cuve inox]
      offers:
        - { vendor: souss-chr, priceMad: '8200.00', stock: 2, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: oriental-inox, priceMad: '8350.00', stock: 10, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '8700.00', stock: 11, deliveryDays: 2, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '8850.00', stock: 3, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '8950.00', stock: 1, deliveryDays: 3, warrantyMonths: 24 }
    - name: Batteur mélangeur 40 L
      nameAr: خفاقة حلويات 40 لترا
      brand: Ourika
      model: BP-40
      specs:
        - [Volume de la cuve, 40 L]
        - [Vitesses, '3']
        - [Minuterie, Oui]
        - [Installation, Au sol]
        - [Outils, 'Fouet, palette, crochet']
        - [Matériau, Cuve inox]
        - [Énergie, Électrique]
        - [Alimentation, 400 V triphasé]
        - [Puissance électrique, '1,5 kW']
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 630 x 680 x 1 150 mm]
        - [Poids net, 168 kg]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '21500.00', stock: 3, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '22400.00', stock: 5, deliveryDays: 4, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '22700.00', stock: 4, deliveryDays: 1, warrantyMonths: 24 }
        - { vendor: oriental-inox, priceMad: '23000.00', stock: 2, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '23800.00', stock: 2, deliveryDays: 6, warrantyMonths: 12 }
- category: batteurs-laminoirs
  picture: dough-sheeter
  description: Abaisse pâte feuilletée et pâte à croissants à épaisseur constante. Les tapis se relèvent pour gagner de la place.
  descriptionAr: تفرد العجين المورق وعجين الكرواسون بسمك ثابت. يطوى البساطان لتوفير المكان.
  products:
    - name: Laminoir de table 400 mm
      nameAr: آلة فرد العجين للطاولة 400 مم
      brand: Saghro
      model: L40-T
      specs:
        - [Largeur, 1700 mm]
        - [Profondeur, 780 mm]
        - [Hauteur, 600 mm]
        - [Poids net (kg), '112']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '400']
        - [Raccordement, Prise 16 A]
        - [Largeur du tapis, 400 mm]
        - [Écartement des rouleaux, 1 à 35 mm]
        - [Installation, À poser]
        - [Inversion de marche, Oui]
        - [Matière, 'Acier laqué, rouleaux chromés']
      offers:
        - { vendor: oriental-inox, priceMad: '17500.00', stock: 9, deliveryDays: 8, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '18100.00', stock: 11, deliveryDays: 1, warrantyMonths: 12 }
    - name: Laminoir sur socle 520 mm
      nameAr: آلة فرد العجين بقاعدة 520 مم
      brand: Toubkal
      model: TL-520
      specs:
        - [Source d’énergie, Électrique]
        - [Alimentation électrique, 400V 3PH]
        - [Puissance, 0.75 KW]
        - [Largeur du tapis, 520 mm]
        - [Écartement des rouleaux, '0,5 à 40 mm']
        - [Installation, Sur roues]
        - [Inversion de marche, Oui]
        - [Construction, 'Acier laqué, rouleaux chromés']
        - [Dimensions, L250xP90xH115 cm]
        - [Poids, 215 Kg]
        - [Dimensions emballé (L x P x H), 2.57 × 0.97 × 1.30 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '28900.00', stock: 4, deliveryDays: 3, warrantyMonths: 24 }
        - { vendor: souss-chr, priceMad: '29200.00', stock: 7, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '30400.00', stock: 12, deliveryDays: 4, warrantyMonths: 24 }
- category: preparation
  picture: meat-mincer
  description: Pour préparer kefta, farces et saucisses à la demande. La tête se démonte sans outil pour le lavage.
  descriptionAr: لتحضير الكفتة والحشوات والنقانق عند الطلب. يفك الرأس دون أدوات لغسله.
  products:
    - name: Hachoir à viande n° 12
      nameAr: مفرمة لحم رقم 12
      brand: Tazekka
      model: MM-12
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 750W]
        - [Débit, 120 kg/h]
        - [Diamètre de la grille, 70 mm]
        - [Marche arrière, Non]
        - [Grilles fournies, '4,5 et 8 mm']
        - [Matière, Inox]
        - [Dim. (LxPxH), 220*400*420mm]
        - [Poids, 18kg]
        - [Dimensions emballé (L x P x H), 0.29 × 0.47 × 0.48 m]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '2300.00', stock: 13, deliveryDays: 7, warrantyMonths: 6 }
        - { vendor: detroit-horeca, priceMad: '2330.00', stock: 14, deliveryDays: 4, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '2350.00', stock: 17, deliveryDays: 3, warrantyMonths: 6 }
    - name: Hachoir à viande n° 22
      nameAr: مفرمة لحم رقم 22
      brand: Saghro
      model: H22-I
      specs:
        - [Largeur, 250 mm]
        - [Profondeur, 450 mm]
        - [Hauteur, 480 mm]
        - [Poids net (kg), '26']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '1100']
        - [Raccordement, Prise 16 A]
        - [Débit, 250 kg/h]
        - [Diamètre de la grille, 82 mm]
        - [Marche arrière, Oui]
        - [Grilles fournies, '4,5 et 8 mm']
        - [Matière, Inox]
      offers:
        - { vendor: oriental-inox, priceMad: '4600.00', stock: 7, deliveryDays: 10, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '4750.00', stock: 17, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '4900.00', stock: 19, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '5000.00', stock: 5, deliveryDays: 3, warrantyMonths: 12 }
    - name: Hachoir à viande n° 32
      nameAr: مفرمة لحم رقم 32
      brand: Ourika
      model: HV-32
      specs:
        - [Débit, 500 kg/h]
        - [Diamètre de la grille, 98 mm]
        - [Marche arrière, Oui]
        - [Grilles fournies, '4,5 et 8 mm']
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 400 V triphasé]
        - [Puissance électrique, '2,2 kW']
        - [Branchement, Câblage direct]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 320 x 560 x 530 mm]
        - [Poids net, 48 kg]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '10900.00', stock: 11, deliveryDays: 7, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '11100.00', stock: 10, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '11600.00', stock: 8, deliveryDays: 5, warrantyMonths: 12 }
- category: preparation
  picture: meat-slicer
  description: Tranche charcuterie, fromage et rôtis avec régularité. Affûteur intégré et protège-lame.
  descriptionAr: تقطع اللحوم الباردة والجبن والمشويات إلى شرائح متساوية. مع مسن مدمج وواق للشفرة.
  products:
    - name: Trancheuse lame 220 mm
      nameAr: قطاعة شرائح بشفرة 220 مم
      brand: Tazekka
      model: SL-220
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 120W]
        - [Diamètre de la lame, 220 mm]
        - [Épaisseur de coupe, 0 à 12 mm]
        - [Transmission, Courroie]
        - [Affûteur, Intégré]
        - [Matière, Aluminium anodisé]
        - [Dimensions, 440*390*350]
        - [Poids, 13kg]
        - [Dimensions emballé (L x P x H), 0.51 × 0.46 × 0.41 m]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '1950.00', stock: 16, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: saiss-equipement, priceMad: '1990.00', stock: 26, deliveryDays: 2, warrantyMonths: 6 }
        - { vendor: comptoir-chaouia-chr, priceMad: '2040.00', stock: 27, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '2060.00', stock: 30, deliveryDays: 6, warrantyMonths: 6 }
        - { vendor: souss-chr, priceMad: '2100.00', stock: 30, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '2170.00', stock: 7, deliveryDays: 5, warrantyMonths: 12 }
    - name: Trancheuse lame 250 mm
      nameAr: قطاعة شرائح بشفرة 250 مم
      brand: Saghro
      model: T250
      specs:
        - [Largeur, 480 mm]
        - [Profondeur, 420 mm]
        - [Hauteur, 370 mm]
        - [Poids net (kg), '16']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '150']
        - [Raccordement, Prise 16 A]
        - [Diamètre de la lame, 250 mm]
        - [Épaisseur de coupe, 0 à 14 mm]
        - [Transmission, Courroie]
        - [Affûteur, Intégré]
        - [Matière, Aluminium anodisé]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '3400.00', stock: 0, deliveryDays: 5, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '3500.00', stock: 6, deliveryDays: 5, warrantyMonths: 18 }
    - name: Trancheuse lame 300 mm
      nameAr: قطاعة شرائح بشفرة 300 مم
      brand: Ourika
      model: TR-300
      specs:
        - [Diamètre de la lame, 300 mm]
        - [Épaisseur de coupe, 0 à 16 mm]
        - [Transmission, Courroie]
        - [Affûteur, Intégré]
        - [Matériau, Aluminium anodisé]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 250 W]
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 600 x 490 x 440 mm]
        - [Poids net, 24 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '6200.00', stock: 11, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '6450.00', stock: 11, deliveryDays: 6, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '6700.00', stock: 11, deliveryDays: 6, warrantyMonths: 12 }
- category: preparation
  picture: vegetable-cutter
  description: Émince, râpe et taille en bâtonnets les légumes de la mise en place.
  descriptionAr: لتقطيع الخضر وبشرها وتحضيرها قبل الخدمة.
  products:
    - name: Coupe-légumes électrique avec 5 disques
      nameAr: قطاعة خضر كهربائية مع 5 أقراص
      brand: Saghro
      model: CL-5D
      specs:
        - [Largeur, 240 mm]
        - [Profondeur, 560 mm]
        - [Hauteur, 500 mm]
        - [Poids net (kg), '23']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '550']
        - [Raccordement, Prise 16 A]
        - [Débit, 150 kg/h]
        - [Disques fournis, '5']
        - [Vitesse de rotation, 270 tr/min]
        - [Goulottes, '2']
        - [Matière, Aluminium et inox]
      offers:
        - { vendor: detroit-horeca, priceMad: '5200.00', stock: 0, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: anfa-cuisines-pro, priceMad: '5350.00', stock: 7, deliveryDays: 2, warrantyMonths: 24 }
        - { vendor: saiss-equipement, priceMad: '5500.00', stock: 9, deliveryDays: 4, warrantyMonths: 24 }
        - { vendor: comptoir-chaouia-chr, priceMad: '5550.00', stock: 1, deliveryDays: 6, warrantyMonths: 18 }
        - { vendor: oriental-inox, priceMad: '5650.00', stock: 10, deliveryDays: 4, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '5800.00', stock: 1, deliveryDays: 5, warrantyMonths: 24 }
    - name: Coupe-légumes électrique grand débit
      nameAr: قطاعة خضر كهربائية عالية المردود
      brand: Ourika
      model: CL-300
      specs:
        - [Débit, 300 kg/h]
        - [Disques fournis, '3']
        - [Vitesse de rotation, 375 tr/min]
        - [Goulottes, '2']
        - [Matériau, Aluminium et inox]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 750 W]
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 350 x 380 x 600 mm]
        - [Poids net, 21 kg]
      offers:
        - { vendor: saiss-equipement, priceMad: '11800.00', stock: 10, deliveryDays: 2, warrantyMonths: 24 }
- category: preparation
  picture: stick-blender
  description: Mixe soupes, bissara et sauces directement dans la marmite. Pied démontable.
  descriptionAr: يخلط الحساء والبيصارة والصلصات داخل الطنجرة مباشرة. ذراع قابل للفك.
  products:
    - name: Mixeur plongeant 25 cm
      nameAr: خلاط يدوي 25 سم
      brand: Tazekka
      model: IB-25
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 280W]
        - [Longueur du pied, 250 mm]
        - [Volume traité, 20 litres]
        - [Vitesse de rotation, 12000 tr/min]
        - [Variateur, Non]
        - [Pied démontable, Oui]
        - [Matière, Pied inox]
        - [Dim. (LxPxH), 100*100*560mm]
        - [Poids, 2.4kg]
        - [Dimensions emballé (L x P x H), 0.17 × 0.17 × 0.62 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '1350.00', stock: 6, deliveryDays: 3, warrantyMonths: 6 }
        - { vendor: oriental-inox, priceMad: '1390.00', stock: 21, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '1420.00', stock: 21, deliveryDays: 4, warrantyMonths: 12 }
    - name: Mixeur plongeant 40 cm
      nameAr: خلاط يدوي 40 سم
      brand: Saghro
      model: MX-40
      specs:
        - [Largeur, 120 mm]
        - [Profondeur, 120 mm]
        - [Hauteur, 770 mm]
        - [Poids net (kg), '3,9']
        - [Energie, Électrique]
        - [Tension, 230V 1N~ 50Hz]
        - [Puissance (W), '500']
        - [Raccordement, Prise 16 A]
        - [Longueur du pied, 400 mm]
        - [Volume traité, 80 litres]
        - [Vitesse de rotation, 9500 tr/min]
        - [Variateur, Oui]
        - [Pied démontable, Oui]
        - [Matière, Pied inox]
      offers:
        - { vendor: oriental-inox, priceMad: '2900.00', stock: 18, deliveryDays: 7, warrantyMonths: 18 }
        - { vendor: anfa-cuisines-pro, priceMad: '2980.00', stock: 22, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '3070.00', stock: 3, deliveryDays: 2, warrantyMonths: 12 }
    - name: Mixeur plongeant 55 cm
      nameAr: خلاط يدوي 55 سم
      brand: Ourika
      model: MP-55
      specs:
        - [Longueur du pied, 550 mm]
        - [Volume traité, 200 litres]
        - [Vitesse de rotation, 9000 tr/min]
        - [Variateur, Oui]
        - [Pied démontable, Oui]
        - [Matériau, Pied inox]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 750 W]
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 130 x 130 x 940 mm]
        - [Poids net, '5,4 kg']
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '5400.00', stock: 12, deliveryDays: 2, warrantyMonths: 12 }
- category: preparation
  picture: vacuum-sealer
  description: Prolonge la conservation des viandes, poissons et préparations. La cloche accepte aussi les marinades.
  descriptionAr: تطيل مدة حفظ اللحوم والأسماك والتحضيرات، وتصلح أيضا للمواد المتبلة.
  products:
    - name: Machine sous vide à cloche 260 mm
      nameAr: آلة تغليف بتفريغ الهواء بلحام 260 مم
      brand: Tazekka
      model: DZ-26
      specs:
        - [Energie, Électrique]
        - [Voltage, 220V]
        - [Puissance, 370W]
        - [Barre de soudure, 260 mm]
        - [Débit de la pompe, 10 m³/h]
        - [Cycle, 30 à 45 s]
        - [Couvercle, Bombé transparent]
        - [Matière, Inox]
        - [Dim. (LxPxH), 330*480*360mm]
        - [Poids, 32kg]
        - [Dimensions emballé (L x P x H), 0.40 × 0.55 × 0.42 m]
      offers:
        - { vendor: saiss-equipement, priceMad: '4300.00', stock: 20, deliveryDays: 1, warrantyMonths: 6 }
        - { vendor: detroit-horeca, priceMad: '4400.00', stock: 27, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '4600.00', stock: 19, deliveryDays: 5, warrantyMonths: 6 }
        - { vendor: anfa-cuisines-pro, priceMad: '4700.00', stock: 28, deliveryDays: 5, warrantyMonths: 6 }
    - name: Machine sous vide à cloche 400 mm
      nameAr: آلة تغليف بتفريغ الهواء بلحام 400 مم
      brand: Ourika
      model: SV-40
      specs:
        - [Barre de soudure, 400 mm]
        - [Débit de la pompe, 20 m³/h]
        - [Cycle, 20 à 35 s]
        - [Couvercle, Bombé transparent]
        - [Matériau, Inox]
        - [Énergie, Électrique]
        - [Alimentation, 230 V monophasé]
        - [Puissance électrique, 900 W]
        - [Branchement, Prise 16 A]
        - [Fréquence, 50 Hz]
        - [Dimensions (L x P x H), 500 x 540 x 460 mm]
        - [Poids net, 62 kg]
      offers:
        - { vendor: oriental-inox, priceMad: '13500.00', stock: 4, deliveryDays: 6, warrantyMonths: 18 }
        - { vendor: saiss-equipement, priceMad: '14100.00', stock: 7, deliveryDays: 1, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '14700.00', stock: 5, deliveryDays: 4, warrantyMonths: 18 }
- category: preparation
  picture: scale
  description: Pour peser les ingrédients et contrôler les livraisons. Plateau inox amovible et fonction tare.
  descriptionAr: لوزن المكونات ومراقبة السلع عند الاستلام. كفة إينوكس قابلة للنزع وخاصية طرح وزن الوعاء.
  products:
    - name: Balance de pâtisserie 5 kg
      nameAr: ميزان للحلويات 5 كلغ
      brand: Tazekka
      model: KS-5
      specs:
        - [Portée, 5 kg]
        - [Précision, 1 g]
        - [Plateau, 180 x 180 mm]
        - [Batterie, 'Rechargeable, chargeur fourni']
        - [Poids net, '1,1 kg']
        - [Matière, ABS et inox]
      offers:
        - { vendor: saiss-equipement, priceMad: '290.00', stock: 193, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '300.00', stock: 0, deliveryDays: 5, warrantyMonths: 12 }
        - { vendor: comptoir-chaouia-chr, priceMad: '305.00', stock: 75, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '310.00', stock: 0, deliveryDays: 7, warrantyMonths: 12 }
        - { vendor: detroit-horeca, priceMad: '315.00', stock: 192, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: anfa-cuisines-pro, priceMad: '330.00', stock: 120, deliveryDays: 2, warrantyMonths: 12 }
    - name: Balance de cuisine 30 kg
      nameAr: ميزان للمطبخ 30 كلغ
      brand: Saghro
      model: BL-30
      specs:
        - [Portée, 30 kg]
        - [Précision, 5 g]
        - [Plateau, 300 x 230 mm]
        - [Batterie, 'Rechargeable, chargeur fourni']
        - [Poids net, '3,4 kg']
        - [Matière, ABS et inox]
      offers:
        - { vendor: saiss-equipement, priceMad: '780.00', stock: 239, deliveryDays: 4, warrantyMonths: 12 }
    - name: Balance étanche 15 kg
      nameAr: ميزان مقاوم للماء 15 كلغ
      brand: Saghro
      model: BL-15E
      specs:
        - [Portée, 15 kg]
        - [Précision, 2 g]
        - [Plateau, 230 x 190 mm]
        - [Batterie, 'Rechargeable, chargeur fourni']
        - [Poids net, '2,9 kg']
        - [Matière, ABS et inox]
      offers:
        - { vendor: saiss-equipement, priceMad: '1150.00', stock: 25, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: haouz-pro-cuisine, priceMad: '1200.00', stock: 15, deliveryDays: 3, warrantyMonths: 12 }
        - { vendor: souss-chr, priceMad: '1240.00', stock: 23, deliveryDays: 2, warrantyMonths: 12 }
        - { vendor: oriental-inox, priceMad: '1270.00', stock: 11, deliveryDays: 8, warrantyMonths: 12 }
- category: ustensiles
  picture: stockpot
  description: Fond épais qui n’attache pas et poignées renforcées, pour bouillons, harira et grandes quantités. Couvercle compris.
  descriptionAr: قاعدة سميكة ومقابض متينة للمرق والحريرة والكميات الكبيرة. مع الغطاء.
  products:
    - name: Marmite inox 25 L
      nameAr: طنجرة إينوكس 25 لترا
      brand: Sebou Inox
      model: MA-32
      specs:
        - [Diamètre, 32 cm]
        - [Hauteur, 32 cm]
        - [Contenance, 25 L]
        - [Matériau, Inox 18/10]
        - [Compatible induction, Oui]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: saiss-equipement, priceMad: '620.00', stock: 94, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: oriental-inox, priceMad: '640.00', stock: 0, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '650.00', stock: 180, deliveryDays: 4, warrantyMonths: 0 }
    - name: Marmite inox 50 L
      nameAr: طنجرة إينوكس 50 لترا
      brand: Sebou Inox
      model: MA-40
      specs:
        - [Diamètre, 40 cm]
        - [Hauteur, 40 cm]
        - [Contenance, 50 L]
        - [Matériau, Inox 18/10]
        - [Compatible induction, Oui]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '1090.00', stock: 20, deliveryDays: 11, warrantyMonths: 0 }
        - { vendor: oriental-inox, priceMad: '1130.00', stock: 13, deliveryDays: 8, warrantyMonths: 0 }
    - name: Marmite aluminium 98 L
      nameAr: طنجرة ألمنيوم 98 لترا
      brand: Dar Seffar
      model: AL-50
      specs:
        - [Diamètre, 50 cm]
        - [Hauteur, 50 cm]
        - [Contenance, 98 L]
        - [Matière, Aluminium]
        - [Compatible induction, Non]
        - [Lave-vaisselle, Non]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '1250.00', stock: 17, deliveryDays: 5, warrantyMonths: 0 }
- category: ustensiles
  picture: couscoussier
  description: Marmite, keskes et couvercle bien ajustés, pour le couscous du vendredi comme pour les grandes réceptions.
  descriptionAr: برمة وكسكاس وغطاء بإحكام جيد، لكسكس الجمعة وللحفلات الكبيرة.
  products:
    - name: Couscoussier inox 12 L
      nameAr: كسكاس إينوكس 12 لترا
      brand: Dar Seffar
      model: KS-12
      specs:
        - [Diamètre, 28 cm]
        - [Contenance, 12 L]
        - [Portions, '12']
        - [Matière, Inox 18/10]
        - [Lave-vaisselle, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '390.00', stock: 72, deliveryDays: 6, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '400.00', stock: 60, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '410.00', stock: 105, deliveryDays: 2, warrantyMonths: 0 }
    - name: Couscoussier inox 25 L
      nameAr: كسكاس إينوكس 25 لترا
      brand: Dar Seffar
      model: KS-25
      specs:
        - [Diamètre, 36 cm]
        - [Contenance, 25 L]
        - [Portions, '25']
        - [Matière, Inox 18/10]
        - [Lave-vaisselle, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: saiss-equipement, priceMad: '790.00', stock: 142, deliveryDays: 1, warrantyMonths: 0 }
    - name: Couscoussier aluminium 60 L pour traiteur
      nameAr: كسكاس ألمنيوم 60 لترا لمموني الحفلات
      brand: Dar Seffar
      model: KS-60A
      specs:
        - [Diamètre, 48 cm]
        - [Contenance, 60 L]
        - [Portions, '60']
        - [Matière, Aluminium]
        - [Lave-vaisselle, Non]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: souss-chr, priceMad: '1180.00', stock: 7, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '1200.00', stock: 23, deliveryDays: 3, warrantyMonths: 0 }
- category: ustensiles
  picture: gn-pan
  description: Passe du four au bain-marie et à la chambre froide. Empilable, à bords renforcés.
  descriptionAr: ينتقل من الفرن إلى الحمام المائي وغرفة التبريد. قابل للتكديس وبحواف مقواة.
  products:
    - name: Bac gastronorme inox GN 1/1, 65 mm
      nameAr: حوض إينوكس GN 1/1 بعمق 65 مم
      brand: Sebou Inox
      model: GN11-65
      specs:
        - [Format, GN 1/1]
        - [Hauteur, 65 mm]
        - [Contenance, 9 L]
        - [Matériau, Inox AISI 304]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: detroit-horeca, priceMad: '125.00', stock: 0, deliveryDays: 8, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '128.50', stock: 100, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: oriental-inox, priceMad: '132.50', stock: 0, deliveryDays: 8, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '137.00', stock: 78, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '138.50', stock: 141, deliveryDays: 6, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '143.00', stock: 114, deliveryDays: 3, warrantyMonths: 0 }
    - name: Bac gastronorme inox GN 1/1, 150 mm
      nameAr: حوض إينوكس GN 1/1 بعمق 150 مم
      brand: Sebou Inox
      model: GN11-150
      specs:
        - [Format, GN 1/1]
        - [Hauteur, 150 mm]
        - [Contenance, 21 L]
        - [Matériau, Inox AISI 304]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '195.00', stock: 93, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '205.00', stock: 147, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '210.00', stock: 59, deliveryDays: 7, warrantyMonths: 0 }
    - name: Bac gastronorme inox GN 2/3, 65 mm
      nameAr: حوض إينوكس GN 2/3 بعمق 65 مم
      brand: Sebou Inox
      model: GN23-65
      specs:
        - [Format, GN 2/3]
        - [Hauteur, 65 mm]
        - [Contenance, '5,5 L']
        - [Matériau, Inox AISI 304]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: saiss-equipement, priceMad: '98.00', stock: 147, deliveryDays: 1, warrantyMonths: 0 }
    - name: Bac gastronorme inox GN 1/6, lot de 6
      nameAr: حوض إينوكس GN 1/6، طقم من 6
      brand: Sebou Inox
      model: GN16-100
      specs:
        - [Format, GN 1/6]
        - [Hauteur, 100 mm]
        - [Contenance, '1,6 L']
        - [Matériau, Inox AISI 304]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, Lot de 6]
      offers:
        - { vendor: saiss-equipement, priceMad: '240.00', stock: 190, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '250.00', stock: 224, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '260.00', stock: 62, deliveryDays: 10, warrantyMonths: 0 }
