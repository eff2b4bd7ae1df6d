import { useState } from "react";

import Button from "../../components/controls/Button";
import EmptyState from "../../components/feedback/EmptyState";
import QueryContent from "../../components/feedback/QueryContent";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import StackHeader from "../../components/layout/StackHeader";
import SellerReportContent from "../../components/sellerReports/SellerReportContent";
import SellerReportSkeleton from "../../components/sellerReports/SellerReportSkeleton";
import { useSellerReport } from "../../hooks/sharing/useSellerReport";
import ShareModal from "../../modals/sharing/ShareModal";
import { formatStreetLine } from "../../utils/addresses";
import { getAvailableData } from "../../utils/queries";

const SellerReportScreen = ({ route }) => {
  const { propertyId } = route.params;
  const reportQuery = useSellerReport(propertyId);
  const report = getAvailableData(reportQuery);
  const [isSharing, setIsSharing] = useState(false);

  return (
    <Screen
      header={<StackHeader title="Seller report" />}
      actions={
        report ? (
          <Button
            label="Share or print"
            icon="share"
            className="grow basis-32"
            onPress={() => setIsSharing(true)}
          />
        ) : null
      }
    >
      <ScrollContent
        onRefresh={reportQuery.refetch}
        className="grow gap-8 px-gutter pt-3"
      >
        <QueryContent query={reportQuery} skeleton={<SellerReportSkeleton />}>
          {() =>
            report.scoreHistory.length > 0 ? (
              <SellerReportContent report={report} />
            ) : (
              <EmptyState
                icon="bar-chart-2"
                title="No reviews yet"
                message={`This report fills in as agents and buyers review ${formatStreetLine(report.property)}.`}
              />
            )
          }
        </QueryContent>
      </ScrollContent>
      {report && isSharing ? (
        <ShareModal
          target={{
            kind: "seller_report",
            id: propertyId,
            title: formatStreetLine(report.property),
          }}
          onClose={() => setIsSharing(false)}
        />
      ) : null}
    </Screen>
  );
};

export default SellerReportScreen;
