import { phrase } from '../../language/message';
import * as holds from './evidence';
import { fieldRule, type Vocabulary } from './field-rule';

const SITES = `unit, unit name, site, site name, sede, unidade, unidad, building, facility, campus, branch, school, escola,
  escuela, predio, edificio, establecimiento, filial, sucursal`;
const LESSER_PLACES = `location, location name, local, localizacao, ubicacion, localizacion, department, departamento, setor,
  dependencia, secretaria, lotacao, sala`;

const unit = fieldRule(phrase('Unit'), {
  names: [SITES, /^parent (location|site)|^(nome|nombre) (unidade?|sede|escola|escuela|local)$/, LESSER_PLACES],
  like: /^(unidade?|sede) /,
  hint: /\b(unidade?|sede|site|campus|building|facility|school|escola|escuela|predio|edificio|planta?|location|local|locali[zs]\w+|ubicacion|dep(ar)?t\w*|setor|sector|dependencia|lotacao|orgao|centro (custo|costos?)|cost cent\w+)\b/,
  not: /\b(medida|measure|price|cost$|qty|checked out|colou?r|cor$|marca|brand|model|type|tipo)/,
  holds: holds.unit,
  outdoes: holds.sitesBesideRooms,
  weighty: true,
});

const serial = fieldRule(phrase('Serial number'), {
  names: 'serial number, serial, numero de serie, serie, s/n, sn',
  like: /\b(serial|serie|service tag)\b/,
  holds: holds.serial,
});

export const OF_SOMETHING_ELSE = /\b(id|cod|code|codigo|cnpj|cpf|ruc|dni|e ?mail|phone|telefon[eo]|contact)\b/;
const LEAVING = 'dispos|retire|writ\\w+ off|baixa|baja|descarte|desfazimento|alienacao';

export const TAG_CLUES = {
  names: `tag, asset tag, tag number, codigo patrimonial, cod patrimonial, patrimonio, numero de patrimonio,
      numero patrimonial, tombamento, numero de tombamento, tombo, plaqueta, etiqueta, asset number, asset id, asset code,
      inventory number, numero de inventario, codigo de inventario, codigo do bem, codigo del bien, codigo de activo,
      barcode, bar code, codigo de barras`,
  vague: 'code, codigo, cod, placa, id, number',
  secondBest: /bar ?code|barras|^(code|codigo|cod|id|n)$/,
  like: /\b(tag|patrim\w*|tomb\w+|plaqueta|chapa|bar ?code|barras|qr)\b|^(?=.*\b(n|id|cod|code|codigo|ref|clave|placa)\b).*\b(asset|inventory|inventario|bem|bien|ac?tivo|property)\b/,
  hint: /\b(n|id|cod|code|codigo|ref|reference|clave|identifi\w+|registro|rp|inventario|asset|bem|ac?tivo)\b/,
  not: /\b(seri(al|e)|service tag|model\w*|invoice|order|nota|nf|factura|empenho|process?o|conta|cuenta|account|parent|phone|cpf|dni)\b|^valor (?!cod)|(?<!code )\bvalue\b/,
};

/** Someone may be responsible for the record, the purchase or the count. Any word but these says so. */
const OF_CUSTODY = String.raw`name|nome|nombre|person|pessoa|persona|user|usuario|servidor|funcionario|employee|officer|party|current|ac?tual|primary|principal|direc?to|for|pel[oa]|por|asset|item|equip\w+|bem|bien|ac?tivo|patrimoni\w+|guarda|carga|uso`;
const KEEPER = String.raw`custodi\w+|respons[ai]\w+|detentor\w*|resguardante|assignee`;

export const ASSET_COLUMNS = {
  tag: fieldRule(phrase('Tag'), {
    ...TAG_CLUES,
    holds: holds.tag,
    needed: true,
    weighty: true,
  }),
  name: fieldRule(phrase('Name'), {
    names: `name, asset name, item name, nome, nombre, nome do bem, nombre del bien, denominacion, denominacao, title,
      description, descricao, descripcion, discriminacao, especificacao, asset, bem, bien, activo, equipment, equipamento,
      equipo, item`,
    like: /\b(denomina|descri)|^(?=.*\b(name|nome|nombre)\b).*\b(asset|item|equip\w+|device|product|produc?to|material|ac?tivo)\b/,
    hint: /\b(name|nome|nombre|desc|titulo|especifica\w+|detalle|designa\w+|material|produc?to?|articulo|artigo|objeto|elemento|bem|bien|device)\b/,
    not: /\b(user\w*|first|last|conta|cuenta|account|grupo|group|class\w*|categor\w+|locat\w+|local|site|unidade?|setor|sala|respons\w+|supplier|vendor|fornecedor|proveedor|status|situacao|estado)\b/,
    holds: holds.name,
    needed: true,
    weighty: true,
  }),
  unit,
  location: fieldRule(phrase('Room'), {
    names:
      'room, room number, sala, ambiente, oficina, location, localizacao, ubicacion, local, dependencia, setor, area',
    like: /\b(room|sala|ambiente)\b/,
    holds: holds.room,
  }),
  category: fieldRule(phrase('Category'), {
    names: 'category, categoria, asset type, type, tipo, class, classe, clase, group, grupo',
    like: /\bcategor|^(asset|item|equipment|device) (class|type|group)$|^(tipo|grupo|clas+e) (bem|bien|ac?tivo|material|equip\w+)$/,
    holds: holds.text,
  }),
  status: fieldRule(phrase('Status'), {
    names: 'status, situacao, situacion, estado, state',
    like: /^(estado|status|situacao|situacion) |\bstatus$/,
    not: /\b(conserv|fisic|warranty|garantia)/,
    holds: holds.status,
    weighty: true,
  }),
  acquiredAt: fieldRule(phrase('Date acquired'), {
    names: `date acquired, acquired, acquired at, acquired on, acquisition date, purchase date, date of purchase, purchased,
      data de aquisicao, data de compra, fecha de adquisicion, fecha de compra, fecha de alta, data de entrada,
      fecha de ingreso, aquisicao, adquisicion`,
    vague: 'date, data, fecha',
    like: /^(?=.*\b(date|data|dta?|fecha|fec|year|ano)\b).*\b(a[cd]?quis|acquired|adq|compra|purchas)/,
    hint: /\b(a[cd]?quis|bought|received|in service|capitali|incorpora|entrada|ingreso|alta\b|tombamento)/,
    not: new RegExp(
      `\\b(${LEAVING}|warrant|garant|expir|venc|eol|due|next|last|ultim|proxim|updat|atualiz|actualiz|creat|audit|check|valor|value|cost|price|forma|tipo|modo)`,
    ),
    holds: holds.date,
    weighty: true,
  }),
  value: fieldRule(phrase('Value'), {
    names: `value, purchase cost, purchase price, purchase value, acquisition cost, acquisition value, valor de aquisicao,
      valor de adquisicion, valor de compra, valor, valor do bem, cost, custo, costo, coste, price, preco, precio, amount`,
    like: /^(value|valor|cost|price) [a-z]{3}$|^(?=.*\b(val\w*|vlr?|c[ou]st[oe]?|price|prec[io]+)\b).*\b(a[cd]?quis|adq|compra|purchas|origin|histor|inicial|entrada)/,
    hint: /\b(valu\w+|valor\w*|vlr?|c[ou]st[oe]?|price|prec[io]+|amount|importe|monto|montante|worth)\b/,
    not: /\b(deprec|amortiz|residual|salvage|cent(er|re|ro)|weight|peso|kg|cm|width|height|length|altura|largura|ancho|area|lat|lon|lng|rate|taxa|tasa|percent|version|hours|horas|km|life|vida|qty|quant|cantidad|size|capac)/,
    holds: holds.money,
    weighty: true,
  }),
  serial,
  condition: fieldRule(phrase('Condition'), {
    names: 'condition, estado de conservacao, estado de conservacion, conservacao, condicao, condicion, estado',
    like: /\b(condition|conserv|condic|estado|situac|status|state)/,
    holds: holds.condition,
    seldom: true,
  }),
  brand: fieldRule(phrase('Brand'), {
    names: 'manufacturer, make, brand, fabricante, marca',
    like: /^(?!.*\bmodel).*\b(manufacturer|brand|fabricante|marca)\b/,
    holds: holds.words,
    not: OF_SOMETHING_ELSE,
    seldom: true,
  }),
  model: fieldRule(phrase('Model'), {
    names: 'model, modelo, model name, model number',
    like: /\bmodelo?\b/,
    not: /\b(notes?|year|ano|id)\b/,
    seldom: true,
  }),
  supplier: fieldRule(phrase('Supplier'), {
    names: 'supplier, vendor, fornecedor, proveedor',
    like: /\b(supplier|vendor|fornecedor|proveedor)\b/,
    not: OF_SOMETHING_ELSE,
    holds: holds.words,
    seldom: true,
  }),
  custodian: fieldRule(phrase('Custodian'), {
    names: `custodian, responsavel, responsable, custodio, detentor, resguardante, carga atual, assigned to, asignado a,
      checked out to, holder, keeper, assigned user, employee, servidor, funcionario, usuario, user`,
    like: new RegExp(`^((${OF_CUSTODY}) )*(${KEEPER})( (${OF_CUSTODY}|${KEEPER}))*$`),
    holds: holds.words,
    seldom: true,
  }),
  disposedOn: fieldRule(phrase('Date of disposal'), {
    names: 'date of disposal, disposal date, disposed on, data da baixa, fecha de baja',
    like: new RegExp(`^(?=.*\\b(date|data|dta?|fecha|fec|on|at|em)\\b).*\\b(${LEAVING})`),
    not: /\b(plan|expect|estimat|previs|schedul|target)/,
    holds: (column) => (holds.date(column) === 'never' ? 'never' : undefined),
    seldom: true,
  }),
  notes: fieldRule(phrase('Notes'), {
    names: `notes, note, asset notes, comments, comment, remarks, observacoes, observacao, observaciones, observacion, obs,
      notas, comentarios, description, descricao, descripcion`,
    seldom: true,
  }),
} satisfies Vocabulary;

export const BUDGET_COLUMNS = {
  description: fieldRule(phrase('Description'), {
    names: `description, descricao, descripcion, discriminacao, especificacao, concepto, detalle, designacao, service, servico,
      servicio, work, product, produto, producto, material, component, name, nome, nombre, item name, articulo`,
    like: /\b(descri|discrimina|especifica|concepto|particulars|servicos|details)/,
    hint: /\b(item|artigo|article|partida|rubro|insumo|actividad|atividade|task|part)\b/,
    holds: holds.name,
    weighty: true,
  }),
  qty: fieldRule(phrase('Quantity'), {
    names: 'qty, quantity, quantidade, cantidad, quant, qtd, qtde, qtdade, qde, cant, metrado, medicion, units, hours',
    like: /\b(qty|quantit|quant\b|quantidade|cantidad|qtde?\b)/,
    holds: holds.figure,
  }),
  total: fieldRule(phrase('Total'), {
    names: `total, line total, total price, total cost, preco total, valor total, precio total, custo total, costo total,
      amount, importe, subtotal, sub total, parcial, monto, extended price, sum`,
    like: /\b(total|subtotal|amount|importe|parcial|extended)\b/,
    holds: holds.figure,
    needed: true,
  }),
  unitPrice: fieldRule(phrase('Unit price'), {
    names: `unit price, unit cost, unit rate, rate, preco unitario, valor unitario, precio unitario, custo unitario,
      costo unitario, unitario, p u, pu, price, preco, precio, cost, custo, costo, valor, value`,
    like: /^(?!.*total).*\b(price|preco|precio|cost|custo|costo|rate|unitario|(valor|vl|vlr|v|p) unit?)\b/,
    holds: holds.figure,
  }),
} satisfies Vocabulary;

export const PEOPLE_COLUMNS = {
  email: fieldRule(phrase('E-mail'), {
    names:
      'e-mail, email, e-mail address, email address, mail, correo electronico, correo, correio eletronico, google account',
    like: /\b(e ?mails?|correo)\b/,
    needed: true,
  }),
  surname: fieldRule(phrase('Surname'), {
    names: 'surname, last name, family name, sobrenome, apelido, apellido, apellidos',
  }),
  name: fieldRule(phrase('Name'), {
    names: `full name, name, display name, nome completo, nome, nombre completo, nombre, nombres, first name, given name,
      employee name, employee, person, funcionario, servidor, colaborador, empleado`,
  }),
  role: fieldRule(phrase('Role'), {
    names:
      'role, roles, perfil, papel, rol, access, access level, acesso, acceso, funcao, funcion, cargo, job title, position',
  }),
  units: fieldRule(phrase('Units'), {
    names: `units, unidades, sites, sedes, buildings, locations, ${SITES}, ${LESSER_PLACES}`,
    like: /^(units?|unidades?)\b/,
  }),
} satisfies Vocabulary;
