import { BusinessIndex } from '@delta/shared/catalog/BusinessIndex';
import { ListingIndex } from '@delta/shared/catalog/ListingIndex';
import type { Business, CatalogUpdate } from '@delta/shared/schemas/business';
import type { Listing } from '@delta/shared/schemas/listing';
import { toPublicBusiness, type BusinessRecord } from '../models/business.model';
import { toListing, type ListingRecord, type SellingBusiness } from '../models/listing.model';

const SELLER_FIELDS: (keyof SellingBusiness)[] = ['name', 'category', 'phone', 'messageNumber', 'email'];

/**
 * The in-memory copy of what everyone may see. Changes reach it twice, from the writer and from the
 * change stream, in either order, so each carries a revision and an older one is ignored.
 * Its records are frozen, which lets replies reuse their JSON.
 */
class PublicData {
  readonly businesses = new BusinessIndex();
  readonly listings = new ListingIndex();

  private epoch = '';
  /** Every catalogue change up to this counter is in. Own writes may be ahead of it. */
  private completeUpTo = 0;
  private readonly businessRevisions = new Map<string, number>();
  private readonly owners = new Map<string, string | null>();
  private readonly listingRevisions = new Map<string, number>();
  /** Active listings that are public only while their business is, by business. */
  private readonly stock = new Map<string, Map<string, Listing>>();
  private readonly stockedBy = new Map<string, string>();
  private readonly closedAccountIds = new Set<string | null>();
  /** Businesses that left public view with their owner's account, and so without a new revision. */
  private readonly withdrawnIds = new Set<string>();

  applyBusiness(record: BusinessRecord): void {
    const { _id: id, revision, ownerId } = record;
    if (revision >= (this.businessRevisions.get(id) ?? -1)) {
      this.owners.set(id, ownerId);
      if (this.closedAccountIds.has(ownerId)) this.withdrawnIds.add(id);
      else this.withdrawnIds.delete(id);
    }
    this.setBusiness(id, revision, this.withdrawnIds.has(id) ? undefined : toPublicBusiness(record));
  }

  /** What a closed account owns leaves public view at once, even while the database refuses to erase it. */
  closeAccount(userId: string): void {
    if (this.closedAccountIds.has(userId)) return;
    this.closedAccountIds.add(userId);
    for (const { id, sellerId } of this.listings.all()) if (sellerId === userId) this.removeListing(id);
    for (const [id, ownerId] of this.owners) {
      if (ownerId !== userId) continue;
      this.withdrawnIds.add(id);
      this.businesses.delete(id);
    }
  }

  ownerOf(businessId: string): string | null {
    return this.owners.get(businessId) ?? null;
  }

  removeBusiness(id: string, revision: number): void {
    this.owners.delete(id);
    this.withdrawnIds.delete(id);
    this.setBusiness(id, revision, undefined);
  }

  applyListing(record: ListingRecord): void {
    if (record.revision <= (this.listingRevisions.get(record._id) ?? -1)) return;
    this.listingRevisions.set(record._id, record.revision);
    this.unstock(record._id);
    if (record.status === 'active' && !this.closedAccountIds.has(record.sellerId)) this.offerListing(record);
    else this.listings.delete(record._id);
  }

  /** Ids are never reused, so a deletion outranks every revision. */
  removeListing(id: string): void {
    this.listingRevisions.set(id, Infinity);
    this.unstock(id);
    this.listings.delete(id);
  }

  knownListingIds(): string[] {
    return [...this.listingRevisions.keys()];
  }

  markComplete(counter: number, epoch = this.epoch): void {
    this.epoch = epoch;
    this.completeUpTo = Math.max(this.completeUpTo, counter);
  }

  catalogSince(version: string | undefined): CatalogUpdate {
    const current = `${this.epoch}.${this.completeUpTo}`;
    const [epoch, counter] = version?.split('.') ?? [];
    const since = epoch === this.epoch && /^\d+$/.test(counter ?? '') ? Number(counter) : Infinity;
    if (since > this.completeUpTo)
      return { version: current, full: true, businesses: this.businesses.all(), removed: [] };

    const update: CatalogUpdate = { version: current, full: false, businesses: [], removed: [] };
    for (const [id, revision] of this.businessRevisions) {
      if (revision <= since && !this.withdrawnIds.has(id)) continue;
      const business = this.businesses.get(id);
      if (business) update.businesses.push(business);
      else update.removed.push(id);
    }
    return update;
  }

  private setBusiness(id: string, revision: number, business: Business | undefined): void {
    if (revision === this.completeUpTo + 1) this.completeUpTo = revision;
    const known = this.businessRevisions.get(id) ?? -1;
    const previous = this.businesses.get(id);
    // Views are the one thing that changes without a new revision.
    if (revision < known || (revision === known && (business?.views ?? 0) <= (previous?.views ?? 0))) return;
    this.businessRevisions.set(id, revision);
    if (business) this.businesses.set(Object.freeze(business));
    else this.businesses.delete(id);
    if (SELLER_FIELDS.some((field) => business?.[field] !== previous?.[field])) {
      for (const listing of this.stock.get(id)?.values() ?? []) this.offerListing({ ...listing, _id: listing.id });
    }
  }

  private offerListing(record: Parameters<typeof toListing>[0]): void {
    const { _id: id, businessId } = record;
    const business = businessId === null ? null : this.businesses.get(businessId);
    const listing = Object.freeze(toListing(record, business));
    if (businessId !== null) {
      this.stockedBy.set(id, businessId);
      this.stock.set(businessId, (this.stock.get(businessId) ?? new Map()).set(id, listing));
    }
    if (business === undefined) this.listings.delete(id);
    else this.listings.set(listing);
  }

  private unstock(listingId: string): void {
    this.stock.get(this.stockedBy.get(listingId) ?? '')?.delete(listingId);
    this.stockedBy.delete(listingId);
  }
}

export const publicData = new PublicData();
