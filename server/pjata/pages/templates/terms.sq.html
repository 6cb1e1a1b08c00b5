{% extends "pages/public_layout.html" %}

{% block title %}Kushtet e përdorimit{% endblock %}
{% block lead %}Rregullat për të gjetur dhe publikuar oferta në Pjata.{% endblock %}

{% block content %}
  <article class="card prose">
    <h2>Çfarë është Pjata</h2>
    <p>Pjata shfaq oferta dhe menu që restorantet në Shqipëri i publikojnë vetë. Përdorimi është falas. Pjata nuk merr porosi, rezervime apo pagesa: ti blen te restoranti, i cili përgjigjet për ushqimin, çmimet dhe shërbimin.</p>
    <p>Një ofertë mund të shitet e gjitha ose të mbyllet para kohe. Pyet restorantin për alergjenët dhe përbërësit.</p>

    <h2>Llogaria jote</h2>
    <p>Ofertat mund t’i shohësh pa llogari. Për të hapur një llogari, duhet të kesh mbushur 16 vjeç dhe të përdorësh emailin tënd. Mos ia trego askujt kodin e hyrjes. Mund ta <a href="/delete-account?lang=sq">fshish llogarinë</a> kur të duash.</p>

    <h2>Nëse drejton një restorant</h2>
    <ul>
      <li>Shto vetëm një lokal që e zotëron ose që ke leje ta përfaqësosh.</li>
      <li>Respekto çdo ofertë sa është aktive dhe tërhiqe kur nuk e ofron dot më.</li>
      <li>Jepi çmimet në lekë të reja. Çmimi i zakonshëm duhet të jetë ai që kërkon vërtet.</li>
      <li>Publiko vetëm tekste dhe foto që ke të drejtë t’i përdorësh. Ato mbeten të tuat dhe ti na lejon t’i ruajmë, t’u ndryshojmë përmasat dhe t’i shfaqim në Pjata.</li>
    </ul>

    <h2>Çfarë nuk lejohet</h2>
    <p>Nuk tolerojmë përmbajtje të paligjshme, mashtruese, urryese, seksuale ose kërcënuese, spam, paraqitjen si dikush tjetër apo publikimin e të dhënave personale të të tjerëve. Mos dërgo raportime që e di se janë të rreme dhe mos e pengo shërbimin.</p>

    <h2>Raportimet dhe pezullimi</h2>
    <p>Kushdo që ka llogari mund të raportojë një restorant, një ofertë ose një përgjigje të asistentit. Ne i shqyrtojmë raportimet dhe mund të pezullojmë restorantin që shkel këto kushte. Atëherë ai nuk shfaqet më dhe nuk publikon dot oferta. Pronari e sheh arsyen në aplikacion dhe mund të <a href="/contact?lang=sq">kërkojë rishikimin e vendimit</a>.</p>

    <h2>Asistenti, përkthimi dhe skanimi i menusë</h2>
    <p>Këto janë automatike dhe mund të gabojnë. Kontrollo emrat, çmimet dhe oraret para se t’i ruash ose t’i publikosh. Për atë që publikon përgjigjesh ti.</p>

    <h2>Disponueshmëria dhe ndryshimet</h2>
    <p>Nuk garantojmë që Pjata të punojë pa ndërprerje apo që përmbajtja e restoranteve të jetë e saktë. Kur kushtet ndryshojnë, i publikojmë këtu. Zbatohet ligji shqiptar dhe asgjë këtu nuk i kufizon të drejtat e tua si konsumator.</p>
    <p>Ke pyetje? Na shkruaj te <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
  </article>
{% endblock %}
