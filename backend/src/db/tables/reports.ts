export interface ReportTables {
  salesByHour: {
    branchId: string;
    businessDate: string;
    localHour: number;
    sales: number;
    tableRevenue: string;
    retailRevenue: string;
  };
}
