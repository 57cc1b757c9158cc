import { phrase, type Message } from '../../language/message';
import { NEW_PLAN_COLUMNS, PLAN_TERM_COLUMNS } from '../exports/plan-terms';
import * as holds from './evidence';
import { fieldRule, type FieldRule, type Vocabulary } from './field-rule';
import { ASSET_COLUMNS, OF_SOMETHING_ELSE, TAG_CLUES } from './headings';

const MACHINE = 'equip\\w*|machine|maquina|asset|ac?tivo|device|aparelho|aparato|instrumento?';
const WORK =
  'tasks?|tarefas?|tareas?|activit\\w+|ac?tividade?s?|servi[cz]\\w+|maint\\w*|manut\\w*|mante\\w*|jobs?|work|procedure|procedimi?ento|pm|preventiv\\w+|inspe\\w+|checks?|revis\\w+|calibra\\w+|rotina|rutina|troca';
const NOT_A_SERVICE =
  'purchas|compra|a[cd]?quis|instal|updat|modif|ac?tualiz|warrant|garant|insur|seguro|licen|ipva|tax|soat|cnh|contra[ct]|pay|pag[oa]|invoice|audit|login|abastec|fuel|odomet|horimet|horomet';
const PLAN_FACTS =
  'date|data|fecha|last|next|due|ultim\\w+|proxim\\w+|interval\\w*|fre[qc]uen\\w+|status|estado|situac\\w+';

const seldom = <Fields extends Vocabulary>(fields: Fields, more?: Partial<FieldRule>): Fields =>
  Object.fromEntries(
    Object.entries(fields).map(([field, rule]) => [field, { ...rule, seldom: true, ...more }]),
  ) as Fields;

const named = (label: Message): FieldRule => fieldRule(label, { names: [] });

/** A register's field, where a list of machines must name it outright. */
const onlyIfNamed = (rule: FieldRule): FieldRule => ({ ...rule, weighty: false, byHeadingOnly: true });

const SERVICE_COLUMNS = seldom({
  task: fieldRule(phrase('Task'), {
    names: [
      'task, task name, tarefa, tarea, activity, atividade, actividad, service, servico, servicio, plan, plano, job',
      new RegExp(`^(${WORK}) (name|title|descri\\w+)$|^(nome|nombre|descri\\w+) (${WORK})$`),
    ],
    vague: 'title, titulo, name, nome, nombre',
    like: new RegExp(`\\b(${WORK})\\b`),
    not: new RegExp(
      `${OF_SOMETHING_ELSE.source}|\\b(${PLAN_FACTS}|n|tag|by|por|c[ou]st\\w*|notes?|hist\\w+|life|order|orde[mn]|team|provider|company|empresa|contra\\w+|respons\\w+|subject|result\\w*)\\b`,
    ),
    holds: holds.task,
    weighty: true,
  }),
  interval: fieldRule(phrase('Service interval'), {
    names: 'service interval',
    like: /\b(interval|fre[qc]\b|fre[qc]uen|periodici|every\b|recurr|recorr)/,
    not: /\b(warranty|garantia|life|vida|age|idade|edad|hours run|meter|hz|durat\w+|durac\w+|estima\w+)\b/,
    holds: holds.interval,
    weighty: true,
  }),
  period: fieldRule(phrase('Period of the interval'), {
    names: [],
    like: /\b(period[oe]?|(interval\w*|fre[qc]\w*|recurr\w+|time) (unit|type)|(tipo|unidade?) (interval\w*|fre[qc]\w*|periodici\w+|ti?empo))\b/,
    holds: holds.period,
  }),
  lastDone: fieldRule(phrase('Last serviced'), {
    names: 'last serviced, last service, last done',
    like: new RegExp(`\\b(last (serv|maint|insp|done|complet|perform|${WORK})|ultim[ao]\\b)`),
    hint: /\b(last|ult|previous|anterior|done|serviced|completed|performed|realiza\w+|execu\w+|ejecu\w+)\b/,
    not: new RegExp(`\\b(next|due|prox|venc|${NOT_A_SERVICE})`),
    holds: holds.date,
    weighty: true,
  }),
  nextDue: fieldRule(phrase('Next due'), {
    names: 'next due, next due date, next service, due date, due',
    like: /\b(next|due|proxim[ao]|prox)\b/,
    hint: /\b(scheduled|planned|programad[ao]|previs\w+|planejad[ao]|agendad[ao]|venc\w*)\b/,
    not: new RegExp(`\\b(last|ultim|${NOT_A_SERVICE})`),
    holds: holds.dueDate,
    weighty: true,
  }),
  assignee: fieldRule(phrase('Assignee'), {
    names: 'assignee, assigned to, technician, tecnico, asignado a, atribuido a, responsible, responsavel, responsable',
    like: /\b(assignee|technician|tecnico|mechanic|mecanico|worker|execu(tor|tante)|ejecutor|encarr?e?gado)\b/,
    not: /\b(id|phone|telefon[eo]|notes?|laudo|informe|parecer)\b/,
    holds: holds.person,
  }),
  contract: fieldRule(phrase('Contract'), {
    names: 'contract, contrato, contract number, numero do contrato, contractor, contratada, contratista',
    like: /\b(contractors?|contratada|contratista|prestadora?|(service|maintenance) (provider|company|vendor))\b/,
    not: OF_SOMETHING_ELSE,
    holds: holds.text,
  }),
  instructions: fieldRule(phrase('Instructions'), { names: 'instructions, instrucoes, instrucciones' }),
  priority: PLAN_TERM_COLUMNS.priority,
});

const { unit, serial, brand, model, category, location, condition, supplier, custodian, status } = ASSET_COLUMNS;

/** A description may be a machine's or a task's, so it is not taken for notes. */
const notes: FieldRule = {
  ...ASSET_COLUMNS.notes,
  fit: (heading) => (/^descri/i.test(heading) ? 0 : ASSET_COLUMNS.notes.fit(heading)),
};

const {
  instructions: _instructions,
  priority: _priority,
  ...exportedTerms
} = { ...PLAN_TERM_COLUMNS, ...NEW_PLAN_COLUMNS };

export const EQUIPMENT_COLUMNS = {
  name: fieldRule(phrase('Name'), {
    names: `equipment, equipment name, equipamento, equipo, nome do equipamento, nombre del equipo, asset name,
      machine name, machine, maquina, name, nome, nombre, denominacion, description, descricao, descripcion, asset, item`,
    like: /\b(denomina|descri)/,
    hint: new RegExp(`\\b(${MACHINE}|name|nome|nombre|bem|bien|subject|system|sistema)\\b`),
    not: /\b(tasks?|tarefa|tarea|activit\w+|ac?tividade?|servi[cz]\w+|job|team|user|location|site|status|estado|respons\w+)\b/,
    holds: holds.name,
    outdoes: holds.machinesBesideTasks,
    needed: true,
    weighty: true,
  }),
  unit,
  serial: { ...serial, holds: holds.machineSerial },
  ...seldom({
    manufacturer: { ...brand, label: phrase('Manufacturer') },
    warrantyEnd: fieldRule(phrase('Warranty ends'), {
      names: 'warranty end, warranty ends, fim da garantia',
      like: /\b(warranty|garantia)\b/,
      holds: holds.date,
      byHeadingOnly: true,
    }),
  }),
  ...SERVICE_COLUMNS,
  tag: fieldRule(phrase('Tag'), {
    names: [TAG_CLUES.names, new RegExp(`^(${MACHINE}) (id|n|code|tag)$|^(id|n|cod|codigo|tag) (${MACHINE})$`)],
    vague: 'code, codigo, cod, placa, id',
    like: TAG_CLUES.like,
    secondBest: TAG_CLUES.secondBest,
    not: new RegExp(`${TAG_CLUES.not.source}|\\b(${WORK})\\b`),
    holds: holds.machineTag,
    weighty: true,
  }),
  ...seldom({
    location,
    model,
    capacity: fieldRule(phrase('Capacity'), {
      names: 'capacity, capacidade, capacidad, rating, potencia, power, btu, btus',
      like: /\b(capaci(ty|dade?)|potencia|btus?)\b/,
      holds: holds.capacity,
    }),
    hours: fieldRule(phrase('Hour meter'), {
      names: 'hour meter, horimetro, horometro, hours run, running hours, operating hours, engine hours, horas de uso',
      like: /^(current hours|hor[io]metro ac?tual)$/,
      holds: holds.reading,
      byHeadingOnly: true,
    }),
    category,
    status: onlyIfNamed(status),
    condition: onlyIfNamed(condition),
    supplier,
    custodian,
    notes,
  }),
  ...seldom(
    {
      plate: named(phrase('Plate')),
      odometer: named(phrase('Odometer')),
      machineId: named(phrase('Machine id')),
      ...exportedTerms,
    },
    { exportOnly: true },
  ),
} satisfies Vocabulary;

export const VEHICLE_COLUMNS = {
  plate: fieldRule(phrase('Plate'), {
    names: `plate, licence plate, license plate, number plate, registration, registration number, reg, reg no, vrm, placa,
      placas, patente, dominio, matricula`,
    like: /\b(plate|placas?|patente)\b/,
    hint: /\b(reg\w*|vehicle|ve[h]?iculo|fleet|frota|flota)\b/,
    not: /\b(vin|chass?is?|renavam|patrim\w+|anterior|old|previous|motorista|driver|model\w*)\b/,
    holds: holds.plate,
    needed: true,
    weighty: true,
  }),
  model: fieldRule(phrase('Model'), {
    names: 'model, modelo, make and model, make/model, marca/modelo, marca e modelo, marca y modelo',
    vague: 'vehicle, veiculo, vehiculo, linea, description, descricao, descripcion',
    like: /\bmodelo?\b/,
    not: /\b(year|ano|id)\b/,
    holds: holds.vehicleModel,
    weighty: true,
    expected: true,
  }),
  brand,
  year: fieldRule(phrase('Year'), {
    names: 'year, ano, model year, ano de fabricacao, ano de fabricacion, ano modelo',
    like: /\b(year|ano|anio)\b/,
    not: new RegExp(`\\b(${NOT_A_SERVICE}|exerc|fiscal|refer)`),
    holds: holds.year,
  }),
  unit: { ...unit, holds: holds.vehicleUnit, expected: true },
  odometer: fieldRule(phrase('Odometer'), {
    names: 'odometer, odometro, hodometro, quilometragem, kilometraje, km, km atual, km actual, current km, mileage',
    like: /\b(h?odomet|quilometragem|kilometraje|mileage)/,
    not: /\b(miles|mi|next|prox\w*|last|ultim\w+|inicial|initial|interval\w*)\b/,
    holds: holds.reading,
    weighty: true,
  }),
  status,
  ...SERVICE_COLUMNS,
  notes,
} satisfies Vocabulary;
