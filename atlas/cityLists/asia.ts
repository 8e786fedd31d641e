import {bangkok} from '@veduta/atlas/cities/bangkok';
import {beijing} from '@veduta/atlas/cities/beijing';
import {delhi} from '@veduta/atlas/cities/delhi';
import {dubai} from '@veduta/atlas/cities/dubai';
import {hongKong} from '@veduta/atlas/cities/hongKong';
import {jakarta} from '@veduta/atlas/cities/jakarta';
import {kualaLumpur} from '@veduta/atlas/cities/kualaLumpur';
import {kyoto} from '@veduta/atlas/cities/kyoto';
import {mumbai} from '@veduta/atlas/cities/mumbai';
import {osaka} from '@veduta/atlas/cities/osaka';
import {riyadh} from '@veduta/atlas/cities/riyadh';
import {seoul} from '@veduta/atlas/cities/seoul';
import {shanghai} from '@veduta/atlas/cities/shanghai';
import {singapore} from '@veduta/atlas/cities/singapore';
import {taipei} from '@veduta/atlas/cities/taipei';
import {tokyo} from '@veduta/atlas/cities/tokyo';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const ASIAN_CITIES: ListedCity[] = [bangkok, beijing, delhi, dubai, hongKong, jakarta, kualaLumpur, kyoto, mumbai, osaka, riyadh, seoul, shanghai, singapore, taipei, tokyo];
