- category: joints
  picture: door-gasket
  description: Un joint fendu laisse fuir le froid ou la vapeur. Celui-ci se clipse dans la rainure, sans colle.
  descriptionAr: الجوان المتشقق يسرب البرودة أو البخار. يثبت هذا الجوان في مجراه دون لصاق.
  products:
    - name: Joint de porte pour four mixte GN 2/3
      nameAr: جوان باب لفرن مختلط GN 2/3
      brand: Ourika
      model: JP-623
      specs:
        - [Référence fabricant, JP-623]
        - [Modèles compatibles, FM-623]
        - [Origine, Pièce d’origine]
        - [Taille, 450 x 430 mm]
        - [Matériau, Silicone]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '420.00', stock: 11, deliveryDays: 4, warrantyMonths: 0 }
    - name: Joint de porte pour four mixte 10 niveaux
      nameAr: جوان باب لفرن مختلط 10 مستويات
      brand: Ourika
      model: JP-1011
      specs:
        - [Référence fabricant, JP-1011]
        - [Modèles compatibles, 'FM-1011X, FM-1011G']
        - [Origine, Pièce d’origine]
        - [Taille, 780 x 500 mm]
        - [Matériau, Silicone]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: pieces-express-tadla, priceMad: '690.00', stock: 15, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '720.00', stock: 0, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '730.00', stock: 1, deliveryDays: 8, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '740.00', stock: 0, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '760.00', stock: 10, deliveryDays: 4, warrantyMonths: 0 }
    - name: Joint de porte magnétique pour armoire 700 L
      nameAr: جوان باب مغناطيسي لثلاجة 700 لتر
      brand: Ifrane Froid
      model: JM-700
      specs:
        - [Référence constructeur, JM-700]
        - [Modèles compatibles, 'AP-700T, AP-1400T, AN-700T']
        - [Origine de la pièce, Pièce d’origine]
        - [Taille, 1530 x 650 mm]
        - [Matériau, PVC]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: pieces-express-tadla, priceMad: '480.00', stock: 17, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '485.00', stock: 27, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '500.00', stock: 23, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '505.00', stock: 15, deliveryDays: 4, warrantyMonths: 0 }
    - name: Joint de porte magnétique pour armoire 650 L
      nameAr: جوان باب مغناطيسي لثلاجة 650 لترا
      brand: Badil
      model: BD-1650
      specs:
        - [Réf. fabricant, BD-1650]
        - [Modèles compatibles, 'GN650-TN, GN650-BT, GN1350-TN']
        - [Origine de la pièce, Compatible]
        - [Taille, 1500 x 680 mm]
        - [Matière, PVC]
        - [Pièces par colis, '1']
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '290.00', stock: 8, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: pieces-express-tadla, priceMad: '295.00', stock: 15, deliveryDays: 1, warrantyMonths: 0 }
    - name: Joint de porte pour table réfrigérée
      nameAr: جوان باب لطاولة مبردة
      brand: Ifrane Froid
      model: JM-TR
      specs:
        - [Référence constructeur, JM-TR]
        - [Modèles compatibles, 'TR-2P, TR-3P']
        - [Origine de la pièce, Pièce d’origine]
        - [Taille, 600 x 400 mm]
        - [Matériau, PVC]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '260.00', stock: 23, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: pieces-express-tadla, priceMad: '270.00', stock: 17, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '280.00', stock: 25, deliveryDays: 3, warrantyMonths: 0 }
    - name: Joint de porte pour lave-vaisselle frontal
      nameAr: جوان باب لغسالة الأواني الأمامية
      brand: Ouzoud
      model: JP-50
      specs:
        - [Référence fabricant, JP-50]
        - [Modèles compatibles, 'LV-50, LV-50P, LV-50T']
        - [Origine, Pièce d’origine]
        - [Taille, 1 250 mm]
        - [Matériau, EPDM]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '310.00', stock: 0, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '315.00', stock: 6, deliveryDays: 4, warrantyMonths: 0 }
    - name: Joint de porte pour four mixte 6 niveaux
      nameAr: جوان باب لفرن مختلط 6 مستويات
      brand: Badil
      model: BD-611
      specs:
        - [Réf. fabricant, BD-611]
        - [Modèles compatibles, 'TX-611M, TX-611G']
        - [Origine de la pièce, Compatible]
        - [Taille, 620 x 490 mm]
        - [Matière, Silicone]
        - [Pièces par colis, '1']
      offers:
        - { vendor: saiss-equipement, priceMad: '380.00', stock: 13, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '390.00', stock: 11, deliveryDays: 4, warrantyMonths: 0 }
- category: joints
  picture: group-gasket
  description: À changer dès que le porte-filtre goutte, en général tous les six mois.
  descriptionAr: يغير عندما يبدأ حامل الفلتر في التقطير، عادة كل ستة أشهر.
  products:
    - name: Joint de groupe 8 mm, lot de 3
      nameAr: جوان رأس آلة القهوة 8 مم، طقم من 3
      brand: Rifmoka
      model: JG-80
      specs:
        - [Référence fabricant, JG-80]
        - [Modèles compatibles, 'Medina 1A, Medina 2A, Medina 3A']
        - [Origine, Pièce d’origine]
        - [Diamètre, 73 mm]
        - [Épaisseur, 8 mm]
        - [Matériau, Caoutchouc]
        - [Conditionnement, Lot de 3]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '95.00', stock: 21, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '98.00', stock: 28, deliveryDays: 8, warrantyMonths: 0 }
        - { vendor: pieces-express-tadla, priceMad: '100.00', stock: 30, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '103.00', stock: 0, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '104.50', stock: 0, deliveryDays: 5, warrantyMonths: 0 }
    - name: Joint de groupe en silicone 8,5 mm, lot de 4
      nameAr: جوان رأس آلة القهوة سيليكون 8.5 مم، طقم من 4
      brand: Badil
      model: BD-7385
      specs:
        - [Réf. fabricant, BD-7385]
        - [Modèles compatibles, 'Medina 2A, Medina 3A, ES2-C, ES4-A']
        - [Origine de la pièce, Compatible]
        - [Diamètre, 73 mm]
        - [Épaisseur, '8,5 mm']
        - [Matière, Silicone]
        - [Pièces par colis, '4']
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '120.00', stock: 0, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '121.00', stock: 7, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: pieces-express-tadla, priceMad: '125.00', stock: 24, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '129.00', stock: 6, deliveryDays: 10, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '130.50', stock: 2, deliveryDays: 2, warrantyMonths: 0 }
    - name: Joint de groupe 9 mm pour levier, lot de 2
      nameAr: جوان رأس آلة القهوة 9 مم لآلات الذراع، طقم من 2
      brand: Rifmoka
      model: JG-90L
      specs:
        - [Référence fabricant, JG-90L]
        - [Modèles compatibles, 'Kasbah 2L, Kasbah 3L']
        - [Origine, Pièce d’origine]
        - [Diamètre, 73 mm]
        - [Épaisseur, 9 mm]
        - [Matériau, Caoutchouc]
        - [Conditionnement, Lot de 2]
      offers:
        - { vendor: pieces-express-tadla, priceMad: '85.00', stock: 11, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '87.50', stock: 1, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '89.00', stock: 0, deliveryDays: 10, warrantyMonths: 0 }
- category: resistances-thermostats
  picture: heating-element
  description: Élément blindé livré avec son joint. À faire monter par un technicien, appareil hors tension.
  descriptionAr: عنصر تسخين مدرع مع جوانه. يركبه تقني بعد فصل الجهاز عن الكهرباء.
  products:
    - name: Résistance circulaire pour four 3 100 W
      nameAr: مقاومة تسخين دائرية للفرن 3100 واط
      brand: Ourika
      model: RS-623
      specs:
        - [Référence fabricant, RS-623]
        - [Modèles compatibles, 'FM-623, FM-411S']
        - [Origine, Pièce d’origine]
        - [Puissance, 3100 W]
        - [Tension, 230 V]
        - [Matériau, Inox]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '780.00', stock: 27, deliveryDays: 8, warrantyMonths: 3 }
        - { vendor: pieces-express-tadla, priceMad: '800.00', stock: 25, deliveryDays: 3, warrantyMonths: 3 }
        - { vendor: saiss-equipement, priceMad: '830.00', stock: 23, deliveryDays: 3, warrantyMonths: 3 }
        - { vendor: haouz-pro-cuisine, priceMad: '860.00', stock: 0, deliveryDays: 4, warrantyMonths: 6 }
    - name: Résistance pour friteuse 3 250 W
      nameAr: مقاومة تسخين للمقلاة 3250 واط
      brand: Saghro
      model: RF-32
      specs:
        - [Réf. fabricant, RF-32]
        - [Modèles compatibles, 'F8-R, F88-R']
        - [Origine de la pièce, Pièce d’origine]
        - [Puissance, 3250 W]
        - [Tension, 230 V]
        - [Matière, Inox]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '390.00', stock: 11, deliveryDays: 6, warrantyMonths: 3 }
        - { vendor: saiss-equipement, priceMad: '395.00', stock: 12, deliveryDays: 1, warrantyMonths: 3 }
        - { vendor: pieces-express-tadla, priceMad: '410.00', stock: 13, deliveryDays: 3, warrantyMonths: 6 }
    - name: Résistance de chaudière 3 000 W
      nameAr: مقاومة تسخين للمرجل 3000 واط
      brand: Rifmoka
      model: RC-30
      specs:
        - [Référence fabricant, RC-30]
        - [Modèles compatibles, 'Medina 2A, Kasbah 2L']
        - [Origine, Pièce d’origine]
        - [Puissance, 3000 W]
        - [Tension, 230 V]
        - [Matériau, Cuivre]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '720.00', stock: 3, deliveryDays: 8, warrantyMonths: 3 }
        - { vendor: pieces-express-tadla, priceMad: '740.00', stock: 5, deliveryDays: 1, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '760.00', stock: 29, deliveryDays: 2, warrantyMonths: 3 }
        - { vendor: comptoir-chaouia-chr, priceMad: '790.00', stock: 0, deliveryDays: 5, warrantyMonths: 6 }
        - { vendor: anfa-cuisines-pro, priceMad: '820.00', stock: 24, deliveryDays: 3, warrantyMonths: 6 }
    - name: Résistance de surchauffeur 2 800 W
      nameAr: مقاومة تسخين لسخان الغسالة 2800 واط
      brand: Badil
      model: BD-2800
      specs:
        - [Réf. fabricant, BD-2800]
        - [Modèles compatibles, 'LV-50, LV-50P, VR-40P']
        - [Origine de la pièce, Compatible]
        - [Puissance, 2800 W]
        - [Tension, 230 V]
        - [Matière, Inox]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '410.00', stock: 9, deliveryDays: 8, warrantyMonths: 6 }
        - { vendor: anfa-cuisines-pro, priceMad: '420.00', stock: 14, deliveryDays: 5, warrantyMonths: 3 }
        - { vendor: saiss-equipement, priceMad: '435.00', stock: 3, deliveryDays: 2, warrantyMonths: 3 }
    - name: Résistance de sole pour four à pizza
      nameAr: مقاومة تسخين لأرضية فرن البيتزا
      brand: Badil
      model: BD-0780
      specs:
        - [Réf. fabricant, BD-0780]
        - [Modèles compatibles, 'P4-33, P44-33']
        - [Origine de la pièce, Compatible]
        - [Puissance, 780 W]
        - [Tension, 230 V]
        - [Matière, Inox]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '190.00', stock: 20, deliveryDays: 8, warrantyMonths: 6 }
        - { vendor: pieces-express-tadla, priceMad: '195.00', stock: 29, deliveryDays: 3, warrantyMonths: 3 }
        - { vendor: anfa-cuisines-pro, priceMad: '200.00', stock: 30, deliveryDays: 3, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '205.00', stock: 0, deliveryDays: 2, warrantyMonths: 3 }
- category: resistances-thermostats
  picture: thermostat
  description: Livré avec sa sonde. Vérifier la plage de réglage et le modèle sur la plaque de l’appareil.
  descriptionAr: يسلم مع مسباره. يرجى التحقق من مجال الضبط والطراز على لوحة الجهاز.
  products:
    - name: Thermostat pour friteuse 190 °C
      nameAr: منظم حرارة للمقلاة 190 درجة
      brand: Badil
      model: BD-T190
      specs:
        - [Réf. fabricant, BD-T190]
        - [Modèles compatibles, 'F8-R, F88-R, EF-6, EF-62']
        - [Origine de la pièce, Compatible]
        - [Plage de température, de 50 à 190 °C]
        - [Longueur de sonde, 900 mm]
        - [Pièces par colis, '1']
      offers:
        - { vendor: pieces-express-tadla, priceMad: '180.00', stock: 5, deliveryDays: 5, warrantyMonths: 3 }
        - { vendor: saiss-equipement, priceMad: '185.00', stock: 0, deliveryDays: 1, warrantyMonths: 6 }
        - { vendor: haouz-pro-cuisine, priceMad: '190.00', stock: 9, deliveryDays: 2, warrantyMonths: 6 }
        - { vendor: anfa-cuisines-pro, priceMad: '195.00', stock: 5, deliveryDays: 2, warrantyMonths: 3 }
    - name: Thermostat pour four à pizza 450 °C
      nameAr: منظم حرارة لفرن البيتزا 450 درجة
      brand: Saghro
      model: TH-450
      specs:
        - [Réf. fabricant, TH-450]
        - [Modèles compatibles, 'P4-33, P44-33']
        - [Origine de la pièce, Pièce d’origine]
        - [Plage de température, de 50 à 450 °C]
        - [Longueur de sonde, 1100 mm]
        - [Pièces par colis, '1']
      offers:
        - { vendor: pieces-express-tadla, priceMad: '320.00', stock: 15, deliveryDays: 2, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '325.00', stock: 7, deliveryDays: 4, warrantyMonths: 3 }
    - name: Thermostat digital pour armoire réfrigérée
      nameAr: منظم حرارة رقمي للثلاجة
      brand: Ifrane Froid
      model: RG-12
      specs:
        - [Référence constructeur, RG-12]
        - [Modèles compatibles, 'AP-600, AP-700T, AV-600, TR-2P']
        - [Origine de la pièce, Pièce d’origine]
        - [Température, '-30/+20°C']
        - [Longueur de sonde, 1500 mm]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '540.00', stock: 3, deliveryDays: 8, warrantyMonths: 3 }
        - { vendor: saiss-equipement, priceMad: '550.00', stock: 15, deliveryDays: 2, warrantyMonths: 3 }
        - { vendor: pieces-express-tadla, priceMad: '560.00', stock: 26, deliveryDays: 2, warrantyMonths: 6 }
        - { vendor: anfa-cuisines-pro, priceMad: '570.00', stock: 9, deliveryDays: 4, warrantyMonths: 6 }
- category: pompes-moteurs
  picture: drain-pump
  description: Remplace une pompe bruyante ou bloquée, sur les fixations d’origine.
  descriptionAr: تعوض المضخة المعطلة أو المزعجة وتركب في المثبتات الأصلية.
  products:
    - name: Pompe de vidange pour lave-vaisselle frontal
      nameAr: مضخة تفريغ لغسالة الأواني الأمامية
      brand: Ouzoud
      model: PV-40
      specs:
        - [Référence fabricant, PV-40]
        - [Modèles compatibles, 'LV-50P, LV-50T, VR-40P']
        - [Origine, Pièce d’origine]
        - [Puissance, 40 W]
        - [Tension, 230 V]
        - [Raccord, Ø 24 mm]
      offers:
        - { vendor: pieces-express-tadla, priceMad: '690.00', stock: 7, deliveryDays: 3, warrantyMonths: 3 }
        - { vendor: anfa-cuisines-pro, priceMad: '720.00', stock: 0, deliveryDays: 2, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '740.00', stock: 13, deliveryDays: 4, warrantyMonths: 3 }
    - name: Pompe de vidange pour lave-vaisselle à capot
      nameAr: مضخة تفريغ لغسالة الأواني بغطاء
      brand: Ouzoud
      model: PV-100
      specs:
        - [Référence fabricant, PV-100]
        - [Modèles compatibles, 'LC-60, LC-72R']
        - [Origine, Pièce d’origine]
        - [Puissance, 100 W]
        - [Tension, 230 V]
        - [Raccord, Ø 30 mm]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '1250.00', stock: 23, deliveryDays: 5, warrantyMonths: 3 }
        - { vendor: pieces-express-tadla, priceMad: '1280.00', stock: 27, deliveryDays: 2, warrantyMonths: 3 }
        - { vendor: anfa-cuisines-pro, priceMad: '1320.00', stock: 29, deliveryDays: 4, warrantyMonths: 3 }
    - name: Pompe de vidange adaptable 34 W
      nameAr: مضخة تفريغ بديلة 34 واط
      brand: Badil
      model: BD-P34
      specs:
        - [Réf. fabricant, BD-P34]
        - [Modèles compatibles, 'LV-50P, TW-500']
        - [Origine de la pièce, Compatible]
        - [Puissance, 34 W]
        - [Tension, 230 V]
        - [Raccord, Ø 24 mm]
      offers:
        - { vendor: pieces-express-tadla, priceMad: '340.00', stock: 27, deliveryDays: 1, warrantyMonths: 3 }
- category: pompes-moteurs
  picture: fan-motor
  description: Livré avec son support. Nettoyer l’hélice et son logement lors du remplacement.
  descriptionAr: يسلم مع حامله. تنظف المروحة ومكانها عند الاستبدال.
  products:
    - name: Moteur de ventilateur de condenseur 10 W
      nameAr: محرك مروحة للمكثف 10 واط
      brand: Badil
      model: BD-V10
      specs:
        - [Réf. fabricant, BD-V10]
        - [Modèles compatibles, 'AP-700T, GN650-TN, TR-3P, MG-45']
        - [Origine de la pièce, Compatible]
        - [Puissance, 10 W]
        - [Tension, 230 V]
        - [Vitesse de rotation, 1300 tr/min]
      offers:
        - { vendor: pieces-express-tadla, priceMad: '220.00', stock: 8, deliveryDays: 3, warrantyMonths: 3 }
        - { vendor: comptoir-chaouia-chr, priceMad: '225.00', stock: 24, deliveryDays: 5, warrantyMonths: 3 }
        - { vendor: anfa-cuisines-pro, priceMad: '230.00', stock: 19, deliveryDays: 3, warrantyMonths: 6 }
    - name: Moteur de ventilateur d’évaporateur 16 W
      nameAr: محرك مروحة للمبخر 16 واط
      brand: Ifrane Froid
      model: MV-16
      specs:
        - [Référence constructeur, MV-16]
        - [Modèles compatibles, 'AP-1400T, AN-700T']
        - [Origine de la pièce, Pièce d’origine]
        - [Puissance, 16 W]
        - [Tension, 230 V]
        - [Vitesse de rotation, 1300 tr/min]
      offers:
        - { vendor: saiss-equipement, priceMad: '430.00', stock: 16, deliveryDays: 4, warrantyMonths: 6 }
        - { vendor: pieces-express-tadla, priceMad: '440.00', stock: 20, deliveryDays: 3, warrantyMonths: 3 }
        - { vendor: anfa-cuisines-pro, priceMad: '450.00', stock: 1, deliveryDays: 5, warrantyMonths: 3 }
        - { vendor: haouz-pro-cuisine, priceMad: '455.00', stock: 13, deliveryDays: 4, warrantyMonths: 3 }
        - { vendor: comptoir-chaouia-chr, priceMad: '475.00', stock: 19, deliveryDays: 10, warrantyMonths: 6 }
    - name: Moteur de ventilateur pour four mixte
      nameAr: محرك مروحة للفرن المختلط
      brand: Ourika
      model: MT-190
      specs:
        - [Référence fabricant, MT-190]
        - [Modèles compatibles, 'FM-623, FM-411S']
        - [Origine, Pièce d’origine]
        - [Puissance, 190 W]
        - [Tension, 230 V]
        - [Vitesse de rotation, 2800 tr/min]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '1850.00', stock: 13, deliveryDays: 5, warrantyMonths: 3 }
        - { vendor: haouz-pro-cuisine, priceMad: '1930.00', stock: 0, deliveryDays: 6, warrantyMonths: 3 }
        - { vendor: pieces-express-tadla, priceMad: '1950.00', stock: 15, deliveryDays: 2, warrantyMonths: 3 }
- category: pieces-usure
  picture: grinder-burrs
  description: Des meules usées chauffent le café et rendent la mouture irrégulière. Vendues par paire.
  descriptionAr: الأحجار المتآكلة تسخن البن وتجعل الطحن غير منتظم. تباع زوجا.
  products:
    - name: Meules de moulin plates 64 mm
      nameAr: أحجار مطحنة مسطحة 64 مم
      brand: Rifmoka
      model: ME-64
      specs:
        - [Référence fabricant, ME-64]
        - [Modèles compatibles, 'M64-D, M64-E']
        - [Origine, Pièce d’origine]
        - [Diamètre, 64 mm]
        - [Durée de vie, 400 kg de café]
        - [Matériau, Acier trempé]
        - [Conditionnement, Lot de 2]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '420.00', stock: 18, deliveryDays: 8, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '435.00', stock: 21, deliveryDays: 4, warrantyMonths: 3 }
        - { vendor: anfa-cuisines-pro, priceMad: '440.00', stock: 11, deliveryDays: 2, warrantyMonths: 6 }
    - name: Meules de moulin plates 83 mm
      nameAr: أحجار مطحنة مسطحة 83 مم
      brand: Rifmoka
      model: ME-83
      specs:
        - [Référence fabricant, ME-83]
        - [Modèles compatibles, M83-E]
        - [Origine, Pièce d’origine]
        - [Diamètre, 83 mm]
        - [Durée de vie, 800 kg de café]
        - [Matériau, Acier trempé]
        - [Conditionnement, Lot de 2]
      offers:
        - { vendor: pieces-express-tadla, priceMad: '790.00', stock: 28, deliveryDays: 1, warrantyMonths: 3 }
        - { vendor: haouz-pro-cuisine, priceMad: '810.00', stock: 0, deliveryDays: 3, warrantyMonths: 6 }
    - name: Meules de moulin plates 75 mm
      nameAr: أحجار مطحنة مسطحة 75 مم
      brand: Badil
      model: BD-M75
      specs:
        - [Réf. fabricant, BD-M75]
        - [Modèles compatibles, GR75-D]
        - [Origine de la pièce, Compatible]
        - [Diamètre, 75 mm]
        - [Durée de vie, 500 kg de café]
        - [Matière, Acier trempé]
        - [Pièces par colis, '2']
      offers:
        - { vendor: pieces-express-tadla, priceMad: '390.00', stock: 28, deliveryDays: 5, warrantyMonths: 6 }
        - { vendor: comptoir-chaouia-chr, priceMad: '405.00', stock: 0, deliveryDays: 9, warrantyMonths: 3 }
        - { vendor: saiss-equipement, priceMad: '410.00', stock: 25, deliveryDays: 3, warrantyMonths: 6 }
- category: pieces-usure
  picture: gas-burner
  description: Corps et chapeau, avec injecteur pour butane. À faire poser et régler par un installateur qualifié.
  descriptionAr: الجسم والغطاء مع حاقن للبوتان. يركبها ويضبطها تقني مؤهل.
  products:
    - name: Brûleur à gaz 3,5 kW
      nameAr: شعلة غاز 3.5 كيلوواط
      brand: Ourika
      model: BG-35
      specs:
        - [Référence fabricant, BG-35]
        - [Modèles compatibles, 'FG-74, FG-76']
        - [Origine, Pièce d’origine]
        - [Puissance gaz, '3,5 kW']
        - [Diamètre, 80 mm]
        - [Matériau, Fonte et laiton]
      offers:
        - { vendor: saiss-equipement, priceMad: '460.00', stock: 12, deliveryDays: 4, warrantyMonths: 3 }
        - { vendor: pieces-express-tadla, priceMad: '465.00', stock: 8, deliveryDays: 1, warrantyMonths: 3 }
        - { vendor: haouz-pro-cuisine, priceMad: '480.00', stock: 2, deliveryDays: 2, warrantyMonths: 6 }
    - name: Brûleur à gaz 7 kW
      nameAr: شعلة غاز 7 كيلوواط
      brand: Ourika
      model: BG-70
      specs:
        - [Référence fabricant, BG-70]
        - [Modèles compatibles, 'FG-74, FG-76']
        - [Origine, Pièce d’origine]
        - [Puissance gaz, 7 kW]
        - [Diamètre, 110 mm]
        - [Matériau, Fonte et laiton]
      offers:
        - { vendor: pieces-express-tadla, priceMad: '640.00', stock: 25, deliveryDays: 3, warrantyMonths: 6 }
        - { vendor: comptoir-chaouia-chr, priceMad: '670.00', stock: 0, deliveryDays: 5, warrantyMonths: 6 }
        - { vendor: anfa-cuisines-pro, priceMad: '700.00', stock: 17, deliveryDays: 4, warrantyMonths: 6 }
        - { vendor: saiss-equipement, priceMad: '720.00', stock: 17, deliveryDays: 2, warrantyMonths: 3 }
    - name: Brûleur à gaz 10 kW double couronne
      nameAr: شعلة غاز مزدوجة 10 كيلوواط
      brand: Badil
      model: BD-G100
      specs:
        - [Réf. fabricant, BD-G100]
        - [Modèles compatibles, 'TF-94, TF-98']
        - [Origine de la pièce, Compatible]
        - [Puissance gaz, 10 kW]
        - [Diamètre, 130 mm]
        - [Matière, Fonte et laiton]
      offers:
        - { vendor: saiss-equipement, priceMad: '520.00', stock: 29, deliveryDays: 4, warrantyMonths: 3 }
        - { vendor: pieces-express-tadla, priceMad: '530.00', stock: 8, deliveryDays: 1, warrantyMonths: 3 }
        - { vendor: anfa-cuisines-pro, priceMad: '540.00', stock: 26, deliveryDays: 5, warrantyMonths: 3 }
- category: pieces-usure
  picture: fryer-basket
  description: Maille serrée, poignée isolante et crochet d’égouttage.
  descriptionAr: شبكة دقيقة ومقبض عازل وخطاف للتصفية.
  products:
    - name: Panier de friteuse 8 L
      nameAr: سلة مقلاة 8 لترات
      brand: Saghro
      model: PF-8
      specs:
        - [Réf. fabricant, PF-8]
        - [Modèles compatibles, 'F8-R, F88-R']
        - [Origine de la pièce, Pièce d’origine]
        - [Dimensions (L x P x H), 200 x 230 x 110 mm]
        - [Matière, Acier nickelé]
        - [Pièces par colis, '1']
      offers:
        - { vendor: pieces-express-tadla, priceMad: '190.00', stock: 23, deliveryDays: 1, warrantyMonths: 3 }
        - { vendor: saiss-equipement, priceMad: '195.00', stock: 2, deliveryDays: 3, warrantyMonths: 6 }
        - { vendor: comptoir-chaouia-chr, priceMad: '205.00', stock: 16, deliveryDays: 9, warrantyMonths: 3 }
    - name: Panier de friteuse 12 à 15 L
      nameAr: سلة مقلاة من 12 إلى 15 لترا
      brand: Ourika
      model: PF-12
      specs:
        - [Référence fabricant, PF-12]
        - [Modèles compatibles, 'FE-212, FR-115G']
        - [Origine, Pièce d’origine]
        - [Dimensions (L x P x H), 230 x 300 x 120 mm]
        - [Matériau, Acier nickelé]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '340.00', stock: 13, deliveryDays: 10, warrantyMonths: 6 }
    - name: Panier de friteuse 6 L
      nameAr: سلة مقلاة 6 لترات
      brand: Badil
      model: BD-F6
      specs:
        - [Réf. fabricant, BD-F6]
        - [Modèles compatibles, 'EF-6, EF-62']
        - [Origine de la pièce, Compatible]
        - [Dimensions (L x P x H), 180 x 200 x 100 mm]
        - [Matière, Acier nickelé]
        - [Pièces par colis, '1']
      offers:
        - { vendor: pieces-express-tadla, priceMad: '95.00', stock: 23, deliveryDays: 3, warrantyMonths: 3 }
        - { vendor: saiss-equipement, priceMad: '98.00', stock: 8, deliveryDays: 2, warrantyMonths: 3 }
        - { vendor: anfa-cuisines-pro, priceMad: '101.00', stock: 8, deliveryDays: 3, warrantyMonths: 6 }
